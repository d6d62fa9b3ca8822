import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { correctChargeSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CHARGE_ACTION_APPEARANCES } from '../components/rent/chargeActions';
import { ChargeActionSheet } from '../components/rent/ChargeActionSheet';
import { ChargeCard } from '../components/rent/ChargeCard';
import { ChargeFormSheet } from '../components/rent/ChargeFormSheet';
import { MarkPaidButton } from '../components/rent/MarkPaidButton';
import { ReceiptDecisionButtons } from '../components/rent/ReceiptDecisionButtons';
import { ReceiptHistory } from '../components/rent/ReceiptHistory';
import { RentAccountCard } from '../components/rent/RentAccountCard';
import { isAwaitingPayment } from '../components/rent/rentOverview';
import { UploadReceiptButton } from '../components/rent/UploadReceiptButton';
import { IconTile, ListRow, QueryState, RowGroup, Screen, SectionHeader } from '../components/ui';
import { DetailSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useChargeQuery, useCorrectChargeMutation } from '../queries/charges';
import { showSuccess } from '../services/feedback';

/**
 * The manager's secondary actions on a charge. `onSelect` receives the chosen action's name.
 * `isMarkPaidOffered` is false where the screen's main button already does that.
 */
function ChargeManagement({ charge, isMarkPaidOffered, onSelect }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const isUnpaid = isChargeUnpaid(charge);
  const actions = [
    isMarkPaidOffered && 'markPaid',
    charge.status === 'paid' && 'undoPayment',
    charge.status === 'voided' && 'restore',
    isUnpaid && 'correct',
    isUnpaid && 'void',
  ].filter(Boolean);

  return (
    <>
      <SectionHeader title={t('rent.manage')} />
      <RowGroup>
        {actions.map((name) => (
          <ListRow
            key={name}
            title={t(`rent.actions.${name}.label`)}
            subtitle={t(`rent.actions.${name}.hint`)}
            leading={<IconTile {...CHARGE_ACTION_APPEARANCES[name]} />}
            onPress={() => onSelect(name)}
          />
        ))}
        <ListRow
          title={t('rent.editLease')}
          subtitle={t('rent.editLeaseHint')}
          leading={<IconTile icon="file-document-edit-outline" tone="neutral" />}
          hasChevron
          onPress={() =>
            navigation.navigate('TenancyForm', {
              spaceId: space.id,
              memberId: charge.memberId,
            })
          }
        />
      </RowGroup>
    </>
  );
}

function CorrectChargeSheet({ charge, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const mutation = useCorrectChargeMutation(space.id, charge.id);

  async function correctCharge(request) {
    await mutation.mutateAsync(request);
    showSuccess(t('rent.actions.correct.done'));
  }

  return (
    <ChargeFormSheet
      title={t('rent.actions.correct.label')}
      submitLabel={t('common.save')}
      charge={charge}
      schema={correctChargeSchema}
      onSubmit={correctCharge}
      onClose={onClose}
    />
  );
}

function ChargeDetail({ charge, onRefresh }) {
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

export function ChargeDetailScreen({ route }) {
  const { spaceId, chargeId } = route.params;
  const { t } = useTranslation();
  const query = useChargeQuery(spaceId, chargeId);

  if (!query.data) {
    return (
      <Screen title={t('rent.title')} isScrollable>
        <QueryState query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  const charge = query.data;
  return <ChargeDetail charge={charge} onRefresh={query.refetch} />;
}
