import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Screen } from '../ui';
import { ChargeActionSheet } from './ChargeActionSheet';
import { ChargeCard } from './ChargeCard';
import { ChargeManagement } from './ChargeManagement';
import { CorrectChargeSheet } from './CorrectChargeSheet';
import { MarkPaidButton } from './MarkPaidButton';
import { ReceiptDecisionButtons } from './ReceiptDecisionButtons';
import { ReceiptHistory } from './ReceiptHistory';
import { RentAccountCard } from './RentAccountCard';
import { isAwaitingPayment } from './rentOverview';
import { UploadReceiptButton } from './UploadReceiptButton';

export function ChargeDetail({ charge, onRefresh }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { formatPeriod } = useFormatters();
  const [activeAction, setActiveAction] = useState(null);
  const { space, ownMember } = currentSpace;
  const isOwnCharge = charge.memberId === ownMember.id;
  const isSubmitted = charge.status === 'submitted';
  const canManage = ownMember.isManager && !currentSpace.getMember(charge.memberId)?.leftAt;
  const sheetProps = { charge, onClose: () => setActiveAction(null) };

  function renderFooter() {
    if (!isChargeUnpaid(charge)) return null;
    const uploadButton = isOwnCharge && <UploadReceiptButton spaceId={space.id} charge={charge} />;
    if (canManage && isSubmitted) {
      const receiptId = charge.latestReceipt.id;
      return (
        <>
          {uploadButton}
          <ReceiptDecisionButtons key={receiptId} spaceId={space.id} receiptId={receiptId} />
        </>
      );
    }
    if (isOwnCharge) return uploadButton;
    return <MarkPaidButton charge={charge} />;
  }

  return (
    <Screen
      title={isOwnCharge ? t('rent.yourRent') : currentSpace.getMemberName(charge.memberId)}
      subtitle={formatPeriod(charge.period)}
      footer={renderFooter()}
      onRefresh={onRefresh}
      isScrollable
    >
      <ChargeCard charge={charge} />
      {isOwnCharge && isAwaitingPayment(charge) && <RentAccountCard space={space} />}
      <ReceiptHistory receipts={charge.receipts} />
      {canManage && (
        <ChargeManagement
          charge={charge}
          isMarkPaidOffered={isOwnCharge && isAwaitingPayment(charge)}
          onSelect={setActiveAction}
        />
      )}
      {activeAction === 'correct' && <CorrectChargeSheet {...sheetProps} />}
      {activeAction && activeAction !== 'correct' && (
        <ChargeActionSheet action={activeAction} {...sheetProps} />
      )}
    </Screen>
  );
}
