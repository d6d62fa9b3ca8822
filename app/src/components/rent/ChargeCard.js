import { isChargeUnpaid, isVoided, markOverdue } from '@hanjip/domain/rentCharges';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useWording } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { Amount, Card, DetailRow, ProgressBar, RowGroup, Text } from '../ui';
import { ChargeNotice } from './ChargeNotice';
import { ChargeStatusBadge, isPartlyPaid } from './ChargeStatusBadge';
import { getLineLabel } from './rentLabels';

/** What a charge consists of, and what is left of it if it is partly paid. */
export function ChargeLines({ charge, currency }) {
  const wording = useWording();
  const { t, formatMoney } = wording;
  return (
    <RowGroup variant="outlined">
      {charge.lines.map((line, index) => (
        <DetailRow
          key={index}
          label={getLineLabel(line, wording)}
          value={formatMoney(line.amountMinor, currency)}
        />
      ))}
      {isPartlyPaid(charge) && (
        <DetailRow
          label={t('rentAccount.paidSoFar')}
          value={formatMoney(-charge.paidMinor, currency)}
        />
      )}
    </RowGroup>
  );
}

/** A charge's due date, status and lines, and what is left of it. `children` are its actions. */
export function ChargeCard({ charge, children }) {
  const { t, formatMonth, formatDate, formatMoney } = useWording();
  const { space } = useCurrentSpace();
  const { currency } = space;
  const today = useSpaceDate(space);
  const isNarrowWindow = useIsNarrowWindow();
  const hasDetails = isPartlyPaid(charge) || charge.lines.some((line) => line.type !== 'rent');

  return (
    <Card padding={spacing.xl}>
      <View>
        <View style={[styles.heading, isNarrowWindow && styles.stackedHeading]}>
          <Text color="textSecondary" style={!isNarrowWindow && styles.caption}>
            {t('rent.monthAndDueDate', {
              month: formatMonth(charge.period),
              date: formatDate(charge.dueDate),
            })}
          </Text>
          <ChargeStatusBadge charge={markOverdue(charge, today)} />
        </View>
        <Amount
          amountMinor={isChargeUnpaid(charge) ? charge.outstandingMinor : charge.amountMinor}
          currency={currency}
          variant="display"
          color={isVoided(charge) ? 'textSecondary' : 'text'}
        />
        {isPartlyPaid(charge) && (
          <>
            <Text color="textSecondary">
              {t('rentAccount.leftOf', { amount: formatMoney(charge.amountMinor, currency) })}
            </Text>
            <ProgressBar progress={charge.paidMinor / charge.amountMinor} style={styles.progress} />
          </>
        )}
      </View>
      <ChargeNotice charge={charge} />
      {children}
      {hasDetails && <ChargeLines charge={charge} currency={currency} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stackedHeading: { flexDirection: 'column-reverse' },
  caption: { flex: 1 },
  progress: { marginTop: spacing.sm },
});
