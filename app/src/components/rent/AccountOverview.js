import { countDaysBetween, getPeriod } from '@hanjip/domain/dates';
import { getAccountTerms, getMonthlyTotal } from '@hanjip/domain/rentSchedule';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useWording } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { joinParts } from '../../utils/writingDirection';
import { Amount, Card, DetailRow, RowGroup, SectionHeader, SummaryCard, Text } from '../ui';
import { getLineLabel } from './rentLabels';

/** What the tenant owes or has in credit. `isOwn` addresses the tenant. */
export function AccountSummary({ account, isOwn, actions }) {
  const { t, formatMoney, formatDate } = useWording();
  const today = useSpaceDate(account.space);
  const { outstandingMinor, overdueMinor, overdueSinceDate, creditMinor, nextCharge } = account;
  const { currency } = account.space;
  const cardProps = { currency, actions };

  if (outstandingMinor > 0) {
    const lateness =
      overdueSinceDate &&
      t('rentAccount.daysLate', { count: Math.max(1, countDaysBetween(overdueSinceDate, today)) });
    const isPartlyOverdue = overdueMinor > 0 && overdueMinor < outstandingMinor;
    return (
      <SummaryCard
        {...cardProps}
        isOwing
        label={joinParts(t(isOwn ? 'rentAccount.youOwe' : 'rentAccount.owes'), lateness)}
        amountMinor={outstandingMinor}
        caption={
          isPartlyOverdue &&
          t('rentAccount.overduePart', { amount: formatMoney(overdueMinor, currency) })
        }
      />
    );
  }
  if (creditMinor > 0) {
    return (
      <SummaryCard
        {...cardProps}
        label={t('rentAccount.credit')}
        amountMinor={creditMinor}
        caption={t('rentAccount.creditHint')}
      />
    );
  }
  const caption =
    nextCharge &&
    t('rentAccount.nextCharge', {
      amount: formatMoney(nextCharge.amountMinor, currency),
      date: formatDate(nextCharge.dueDate),
    });
  return <SummaryCard {...cardProps} title={t('rentAccount.nothingOwed')} caption={caption} />;
}

function FigureTile({ label, amountMinor, currency, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {amountMinor === null ? (
        <Text variant="heading" color="textSecondary">
          {t('deposits.notSet')}
        </Text>
      ) : (
        <Amount amountMinor={amountMinor} currency={currency} variant="heading" />
      )}
    </Card>
  );
}

/** The monthly total and the deposit held. */
export function AccountFigures({ account, onPressTerms, onPressDeposit }) {
  const { t } = useTranslation();
  const { currency } = account.space;
  const period = getPeriod(useSpaceDate(account.space));
  const isRentSet = account.tenancy.monthlyRentMinor !== null;

  return (
    <View style={styles.tiles}>
      <FigureTile
        label={t('rentAccount.eachMonth')}
        amountMinor={isRentSet ? getMonthlyTotal(getAccountTerms(account), period) : null}
        currency={currency}
        onPress={onPressTerms}
      />
      <FigureTile
        label={t('moveOut.deposit.title')}
        amountMinor={account.deposit.heldMinor}
        currency={currency}
        onPress={onPressDeposit}
      />
    </View>
  );
}

/** The terms of the tenancy, and the costs that wait for its next charge. */
export function LeaseDetails({ account, title }) {
  const wording = useWording();
  const { t, formatMoney, formatFullDate, formatPeriod } = wording;
  const { tenancy, nextCharge, space } = account;
  const { monthlyRentMinor, maintenanceFeeMinor, rentChange, endDate } = tenancy;
  const formatAmount = (amountMinor) => formatMoney(amountMinor, space.currency);
  const rows = [
    monthlyRentMinor !== null && [t('tenancy.monthlyRent'), formatAmount(monthlyRentMinor)],
    maintenanceFeeMinor > 0 && [
      t('rentAccount.lines.maintenance_fee'),
      formatAmount(maintenanceFeeMinor),
    ],
    rentChange && [
      t('rentAccount.eachMonthFrom', { month: formatPeriod(rentChange.period) }),
      formatAmount(rentChange.monthlyRentMinor + rentChange.maintenanceFeeMinor),
    ],
    nextCharge && [
      t('tenancy.rentDay'),
      t('tenancy.dayOfMonth', { day: tenancy.rentDay ?? space.rentDay }),
    ],
    [t('tenancy.startDate'), formatFullDate(tenancy.startDate)],
    endDate && [t('tenancy.endDate'), formatFullDate(endDate)],
    ...tenancy.waitingLines.map((line) => [
      t('rentAccount.onNextCharge', { label: getLineLabel(line, wording) }),
      formatAmount(line.amountMinor),
    ]),
  ].filter(Boolean);

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {rows.map(([label, value], index) => (
          <DetailRow key={index} label={label} value={value} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // A tile takes a whole row if its amount does not fit half of one.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    gap: 0,
    alignItems: 'flex-start',
    paddingVertical: spacing.md,
  },
});
