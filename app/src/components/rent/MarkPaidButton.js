import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui';
import { ChargeActionSheet } from './ChargeActionSheet';

/** For the manager, on a charge that awaits payment. */
export function MarkPaidButton({ charge }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label={t('rent.actions.markPaid.label')}
        icon="cash-check"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChargeActionSheet
          action="markPaid"
          charge={charge}
          ownPayments={[]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
