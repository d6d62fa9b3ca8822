import { hasAccount } from '@hanjip/domain/members';
import { findUpcomingCharge, getRentTerms, isSettledBefore } from '@hanjip/domain/rentSchedule';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters, useWording } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useIsLargeText, useIsNarrowWindow } from '../../hooks/useWindowSize';
import { useMarkPaidMutation } from '../../queries/charges';
import { useUndoRentPaymentMutation } from '../../queries/rentAccounts';
import { showSuccess } from '../../services/feedback';
import { joinParts } from '../../utils/writingDirection';
import { MemberAvatar } from '../members/MemberAvatar';
import { describeChargeStatus } from '../rent/ChargeStatusBadge';
import { Amount, Icon, Text, Touchable } from '../ui';

const CONTROL_APPEARANCES = {
  unpaid: { icon: 'check', fill: 'transparent', border: 'textSecondary', color: 'borderStrong' },
  paid: { icon: 'check', fill: 'brand', color: 'onDark' },
  submitted: { icon: 'file-eye-outline', fill: 'surfaceMuted', color: 'info' },
  voided: { icon: 'cancel', fill: 'surfaceMuted', color: 'textSecondary' },
  add: { icon: 'plus', fill: 'surfaceMuted', color: 'text' },
  edit: { icon: 'pencil-outline', fill: 'primarySoft', color: 'primaryDark' },
};

function RowControl({ appearance, label, isBusy = false, onPress }) {
  const { colors } = useTheme();
  const { icon, fill, border = fill, color } = CONTROL_APPEARANCES[appearance];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.control, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primaryDark} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

/**
 * `status` shares its line only with text that truncates, so a payment keeps the row's height. On
 * a narrow window it has a line of its own.
 */
function RowLayout({ memberId, room, note, amountMinor, status, routeName, control }) {
  const navigation = useNavigation();
  const { space, getMember, getMemberLabel } = useCurrentSpace();
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate(routeName ?? 'TenantAccount', { spaceId: space.id, memberId })
        }
        style={styles.summary}
      >
        {!isNarrowWindow && <MemberAvatar member={getMember(memberId)} size={36} />}
        <View style={styles.fill}>
          <View style={!isLargeText && styles.line}>
            <View style={!isLargeText && styles.fill}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {getMemberLabel(memberId)}
              </Text>
            </View>
            {amountMinor !== undefined && (
              <Amount amountMinor={amountMinor} currency={space.currency} style={styles.figure} />
            )}
          </View>
          <View style={!isNarrowWindow && styles.line}>
            <Text
              variant="small"
              color="textSecondary"
              numberOfLines={status && !isNarrowWindow ? 1 : undefined}
              style={!isNarrowWindow && styles.fill}
            >
              {joinParts(room, note)}
            </Text>
            {status && (
              <Text
                variant="small"
                color={status.color}
                maxFontSizeMultiplier={1.4}
                style={styles.figure}
              >
                {status.label}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {control}
    </View>
  );
}

function useChargeStatus(charge) {
  const wording = useWording();
  const { t, formatDate } = wording;
  const { space } = useCurrentSpace();
  const { status, paidDate } = charge;

  if (status === 'paid' && paidDate) {
    return { label: t('collection.paidOn', { date: formatDate(paidDate) }), color: 'success' };
  }
  if (status === 'submitted') return { label: t('rent.status.submitted'), color: 'info' };
  return describeChargeStatus(charge, space.currency, wording);
}

/** Marks an unpaid charge as paid. Any other charge opens, so that a second tap changes nothing. */
function ChargeControl({ charge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space, getMemberName } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const { memberId, status } = charge;
  const name = getMemberName(memberId);
  const undoMutation = useUndoRentPaymentMutation(space.id);

  function undoPayment(id) {
    undoMutation.mutate(
      { id, memberId },
      { onSuccess: () => showSuccess(t('collection.paymentUndone', { name })) },
    );
  }

  const markPaidMutation = useMarkPaidMutation({
    spaceId: space.id,
    chargeId: charge.id,
    onSuccess({ allocations }, { paymentId }) {
      const payment = allocations.find((allocation) => allocation.paymentId === paymentId);
      if (!payment) return showSuccess(t('errors.charge_already_paid'));
      const amount = formatMoney(payment.amountMinor, space.currency);
      return showSuccess(t('collection.markedPaid', { name, amount }), {
        actionLabel: t('common.undo'),
        onAction: () => undoPayment(paymentId),
      });
    },
  });

  if (status === 'pending' || status === 'rejected') {
    return (
      <RowControl
        appearance="unpaid"
        label={t('collection.markPaid', { name })}
        isBusy={markPaidMutation.isPending}
        onPress={() =>
          markPaidMutation.mutate({
            paymentId: randomUUID(),
            amountMinor: charge.outstandingMinor,
            currency: space.currency,
          })
        }
      />
    );
  }
  return (
    <RowControl
      appearance={status}
      label={t('collection.openCharge', { name, status: t(`rent.status.${status}`) })}
      onPress={() =>
        navigation.navigate('ChargeDetail', { spaceId: space.id, chargeId: charge.id })
      }
    />
  );
}

export function ChargedTenantRow({ charge, room }) {
  const { t } = useTranslation();
  const { getMember } = useCurrentSpace();
  const { formatDate } = useFormatters();
  const status = useChargeStatus(charge);
  const member = getMember(charge.memberId);
  const isPaidWithoutApp = charge.status === 'paid' && member && !hasAccount(member);

  return (
    <RowLayout
      memberId={charge.memberId}
      room={room}
      note={
        isPaidWithoutApp
          ? t('collection.noApp')
          : t('rent.dueOn', { date: formatDate(charge.dueDate) })
      }
      amountMinor={charge.amountMinor}
      status={status}
      control={<ChargeControl charge={charge} />}
    />
  );
}

/** A tenant who has no charge for `period`: the row says why, and its control is the remedy. */
export function UnchargedTenantRow({ tenancy, period, onAddCharge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space, getMemberName } = useCurrentSpace();
  const { formatDate } = useFormatters();
  const { memberId, room } = tenancy;
  const name = getMemberName(memberId);
  const terms = getRentTerms(tenancy, space.rentDay);

  if (terms.monthlyRentMinor === null) {
    return (
      <RowLayout
        memberId={memberId}
        room={room}
        note={t('rent.rentNotSet')}
        routeName="TenancyForm"
        control={
          <RowControl
            appearance="edit"
            label={t('collection.setRent', { name })}
            onPress={() => navigation.navigate('TenancyForm', { spaceId: space.id, memberId })}
          />
        }
      />
    );
  }
  if (isSettledBefore(terms, period)) {
    return (
      <RowLayout memberId={memberId} room={room} note={t('collection.states.settled_before')} />
    );
  }

  function describeSchedule() {
    const charge = findUpcomingCharge({ terms, charges: [], nextChargePeriod: period });
    if (charge?.period > period) {
      return { note: t('rent.firstDueOn', { date: formatDate(charge.dueDate) }) };
    }
    if (!charge || period < terms.nextChargePeriod) return { note: t('rent.notCharged') };
    return {
      note: t('rent.dueOn', { date: formatDate(charge.dueDate) }),
      amountMinor: charge.amountMinor,
      status: { label: t('rent.scheduled'), color: 'textSecondary' },
    };
  }

  return (
    <RowLayout
      memberId={memberId}
      room={room}
      {...describeSchedule()}
      control={
        <RowControl
          appearance="add"
          label={t('collection.addCharge', { name })}
          onPress={onAddCharge}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  summary: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  figure: { flexShrink: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  control: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
});
