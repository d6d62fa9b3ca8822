import { isChargeUnpaid, isReceiptAwaitingReview, isVoided } from '@hanjip/domain/rentCharges';
import { listOwnPayments } from '@hanjip/domain/rentPayments';
import { correctChargeSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CHARGE_ACTION_APPEARANCES, ChargeActionSheet } from '../components/rent/ChargeActionSheet';
import { ChargeCard } from '../components/rent/ChargeCard';
import { ChargeFormSheet } from '../components/rent/ChargeFormSheet';
import { PayChargeButtons } from '../components/rent/PayChargeButtons';
import { ReceiptDecisionButtons } from '../components/rent/ReceiptDecisionButtons';
import { ReceiptHistory } from '../components/rent/ReceiptHistory';
import { RentBankDetailsCard } from '../components/rent/RentBankDetailsCard';
import { PAYMENT_METHOD_ICONS } from '../components/rent/rentLabels';
import { RentPaymentSheet } from '../components/rent/RentRecordSheets';
import {
  Amount,
  Button,
  IconTile,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
} from '../components/ui';
import { DetailSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useChargeQuery, useCorrectChargeMutation } from '../queries/charges';
import { useRentAccountQuery } from '../queries/rentAccounts';
import { showSuccess } from '../services/feedback';

/** The parts of payments that went to `charge`. A row opens its payment once `account` is loaded. */
function ChargePayments({ charge, account, isEditable }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatFullDate } = useFormatters();
  const [openedId, setOpenedId] = useState(null);
  if (charge.allocations.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('rentStatement.payments')} />
      <RowGroup>
        {charge.allocations.map(({ paymentId, method, paidDate, amountMinor }) => (
          <ListRow
            key={paymentId}
            title={t(`rentPayment.paidBy.${method}`)}
            subtitle={formatFullDate(paidDate)}
            leading={<IconTile icon={PAYMENT_METHOD_ICONS[method]} />}
            trailing={
              <Amount
                amountMinor={amountMinor}
                currency={space.currency}
                color="success"
                isSigned
              />
            }
            onPress={account && (() => setOpenedId(paymentId))}
          />
        ))}
      </RowGroup>
      {openedId && account && (
        <RentPaymentSheet
          account={account}
          paymentId={openedId}
          isEditable={isEditable}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
}

/** The manager's secondary actions on a charge. `onSelect` receives the chosen action's name. */
function ChargeManagement({ charge, canUndoPayment, onSelect }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const routeParams = { spaceId: space.id, memberId: charge.memberId };
  const actions = isVoided(charge)
    ? ['restore']
    : [canUndoPayment && 'undoPayment', 'correct', 'void'].filter(Boolean);

  return (
    <>
      <SectionHeader title={t('rent.manage')} />
      <RowGroup>
        {isChargeUnpaid(charge) && (
          <ListRow
            title={t('rentPayment.record')}
            subtitle={t('rentPayment.recordHint')}
            leading={<IconTile icon="cash-plus" />}
            hasChevron
            onPress={() =>
              navigation.navigate('RentPayment', { ...routeParams, chargeId: charge.id })
            }
          />
        )}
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
          title={t('rentAccount.open')}
          subtitle={t('rentAccount.openHint')}
          leading={<IconTile icon="account-outline" tone="neutral" />}
          hasChevron
          onPress={() => navigation.navigate('TenantAccount', routeParams, { pop: true })}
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
  const { space, ownMember, getMember, getMemberName } = useCurrentSpace();
  const { formatPeriod } = useFormatters();
  const [activeAction, setActiveAction] = useState(null);
  const { data: account } = useRentAccountQuery(space.id, charge.memberId, charge.tenancyId);
  const { latestReceipt } = charge;
  const isOwnCharge = charge.memberId === ownMember.id;
  const isClosed =
    Boolean(getMember(charge.memberId)?.leftAt) || account?.tenancy.isCurrent === false;
  const canManage = ownMember.isManager && !isClosed;
  const ownPayments = account ? listOwnPayments(account, charge) : [];
  const sheetProps = { charge, onClose: () => setActiveAction(null) };

  function renderFooter() {
    if (canManage && !isVoided(charge) && latestReceipt && isReceiptAwaitingReview(latestReceipt)) {
      return <ReceiptDecisionButtons key={latestReceipt.id} charge={charge} isCorrectionOffered />;
    }
    if (!isChargeUnpaid(charge)) return null;
    if (canManage) {
      return (
        <Button
          label={t('rent.actions.markPaid.label')}
          icon="cash-check"
          onPress={() => setActiveAction('markPaid')}
        />
      );
    }
    return isOwnCharge && <PayChargeButtons charge={charge} />;
  }

  return (
    <Screen
      title={isOwnCharge ? t('rent.yourRent') : getMemberName(charge.memberId)}
      subtitle={formatPeriod(charge.period)}
      footer={renderFooter()}
      onRefresh={onRefresh}
      isScrollable
    >
      <ChargeCard charge={charge} />
      {isOwnCharge && isChargeUnpaid(charge) && <RentBankDetailsCard />}
      <ReceiptHistory receipts={charge.receipts} />
      <ChargePayments charge={charge} account={account} isEditable={canManage} />
      {canManage && (
        <ChargeManagement
          charge={charge}
          canUndoPayment={ownPayments.length > 0}
          onSelect={setActiveAction}
        />
      )}
      {activeAction === 'correct' && <CorrectChargeSheet {...sheetProps} />}
      {activeAction && activeAction !== 'correct' && (
        <ChargeActionSheet
          action={activeAction}
          account={account}
          ownPayments={ownPayments}
          {...sheetProps}
        />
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
  return <ChargeDetail charge={query.data} onRefresh={query.refetch} />;
}
