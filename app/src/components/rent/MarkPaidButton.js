import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChargeActionSheet } from '../../modals/ChargeActionSheet';
import { Button } from '../ui';

/** For the manager, on a charge that awaits payment. */
export function MarkPaidButton({ household, charge }) {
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
          household={household}
          charge={charge}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
