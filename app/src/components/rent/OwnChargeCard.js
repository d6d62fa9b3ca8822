import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isAwaitingPayment } from '../../utils/rentOverview';
import { Button } from '../ui';
import { ChargeCard } from './ChargeCard';
import { MarkPaidButton } from './MarkPaidButton';
import { UploadReceiptButton } from './UploadReceiptButton';

/**
 * The member's own charge, with the action that its status calls for. An organiser would have to
 * verify their own receipt, so their main action is to mark the charge as paid.
 */
export function OwnChargeCard({ charge, household }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spaceId = household.space.id;
  const { isManager } = household.ownMember;

  return (
    <ChargeCard charge={charge} household={household}>
      {isAwaitingPayment(charge) && (
        <>
          {isManager && <MarkPaidButton key={charge.id} household={household} charge={charge} />}
          <UploadReceiptButton spaceId={spaceId} charge={charge} isSecondary={isManager} />
        </>
      )}
      {!isAwaitingPayment(charge) && charge.latestReceipt && (
        <Button
          label={t('receipts.view')}
          icon="receipt-text-outline"
          variant="neutral"
          onPress={() => navigation.navigate('ChargeDetail', { spaceId, chargeId: charge.id })}
        />
      )}
    </ChargeCard>
  );
}
