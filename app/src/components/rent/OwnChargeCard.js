import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Button } from '../ui';
import { ChargeCard } from './ChargeCard';
import { MarkPaidButton } from './MarkPaidButton';
import { PayChargeButtons } from './PayChargeButtons';
import { isAwaitingPayment } from './rentOverview';

/**
 * The member's own charge, with the action that its status calls for. An organiser would have to
 * verify their own receipt, so their main action is to mark the charge as paid.
 */
export function OwnChargeCard({ charge }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const navigation = useNavigation();
  const spaceId = space.id;
  const { isManager } = ownMember;

  return (
    <ChargeCard charge={charge}>
      {isAwaitingPayment(charge) && (
        <>
          {isManager && <MarkPaidButton key={charge.id} charge={charge} />}
          <PayChargeButtons charge={charge} />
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
