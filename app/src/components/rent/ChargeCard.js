import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Amount, Card, Text } from '../ui';
import { ChargeNotice } from './ChargeNotice';
import { ChargeStatusBadge } from './ChargeStatusBadge';

/** A charge's amount, due date and status. `children` are its actions. */
export function ChargeCard({ charge, children }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMonth, formatDate } = useFormatters();

  return (
    <Card padding={spacing.xl}>
      <View>
        <View style={styles.heading}>
          <Text color="textSecondary" style={styles.caption}>
            {t('rent.monthAndDueDate', {
              month: formatMonth(charge.period),
              date: formatDate(charge.dueDate),
            })}
          </Text>
          <ChargeStatusBadge charge={charge} />
        </View>
        <Amount
          amountMinor={charge.amountMinor}
          currency={space.currency}
          variant="display"
          color={charge.status === 'voided' ? 'textSecondary' : 'text'}
        />
      </View>
      <ChargeNotice charge={charge} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  caption: { flex: 1 },
});
