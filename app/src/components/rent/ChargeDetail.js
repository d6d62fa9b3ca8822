import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { ChargeActionSheet } from '../../modals/ChargeActionSheet';
import { CorrectChargeSheet } from '../../modals/CorrectChargeSheet';
import { isAwaitingPayment } from '../../utils/rentOverview';
import { Screen } from '../ui';
import { ChargeCard } from './ChargeCard';
import { ChargeManagement } from './ChargeManagement';
import { MarkPaidButton } from './MarkPaidButton';
import { ReceiptDecisionButtons } from './ReceiptDecisionButtons';
import { ReceiptHistory } from './ReceiptHistory';
import { RentAccountCard } from './RentAccountCard';
import { UploadReceiptButton } from './UploadReceiptButton';

export function ChargeDetail({ household, charge, onRefresh }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const [activeAction, setActiveAction] = useState(null);
  const { space, ownMember } = household;
  const isOwnCharge = charge.memberId === ownMember.id;
  const isSubmitted = charge.status === 'submitted';
  const canManage = ownMember.isManager && !household.getMember(charge.memberId)?.leftAt;
  const sheetProps = { household, charge, onClose: () => setActiveAction(null) };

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
    return <MarkPaidButton household={household} charge={charge} />;
  }

  return (
    <Screen
      title={isOwnCharge ? t('rent.yourRent') : household.getMemberName(charge.memberId)}
      subtitle={formatPeriod(charge.period)}
      footer={renderFooter()}
      onRefresh={onRefresh}
      isScrollable
    >
      <ChargeCard charge={charge} household={household} />
      {isOwnCharge && isAwaitingPayment(charge) && <RentAccountCard space={space} />}
      <ReceiptHistory receipts={charge.receipts} household={household} />
      {canManage && (
        <ChargeManagement
          household={household}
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
