import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isAwaitingPayment } from '../../utils/rentOverview';
import { Button } from '../ui';
import { ChargeCard } from './ChargeCard';
import { UploadReceiptButton } from './UploadReceiptButton';

/** The member's own charge, with the action that its status calls for. */
export function OwnChargeCard({ charge, household }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spaceId = household.space.id;

  return (
    <ChargeCard charge={charge} household={household}>
      {isAwaitingPayment(charge) && <UploadReceiptButton spaceId={spaceId} charge={charge} />}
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
