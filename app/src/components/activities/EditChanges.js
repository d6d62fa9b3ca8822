import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useChangeRows } from '../expenses/expenseChanges';
import { Badge, Card, Icon, Text } from '../ui';

function ChangeLine({ label, before, after }) {
  const { t } = useTranslation();
  return (
    <View aria-label={t('expenses.changes.spoken', { label, before, after })} style={styles.line}>
      <Text variant="labelStrong" style={styles.text}>
        {label}
      </Text>
      <Text variant="caption" color="textSecondary" style={[styles.text, styles.before]}>
        {before}
      </Text>
      <Icon name="arrow-right" size={14} color="textSecondary" />
      <Text variant="caption" style={styles.text}>
        {after}
      </Text>
    </View>
  );
}

function ChangeList({ details }) {
  const rows = useChangeRows(details.changes, details);
  if (rows.length === 0) return null;
  return (
    <Card variant="outlined" padding={spacing.md} style={styles.list}>
      {rows.map(({ key, ...row }) => (
        <ChangeLine key={key} {...row} />
      ))}
    </Card>
  );
}

/** Version 1.0.0 stored the names of the changed fields, and only the previous amount and title. */
function ChangeSummary({ details }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const hasChanged = (field) => details.changedFields.includes(field);
  // Shares always follow a new amount, so they alone do not mean a new split.
  const hasNewSplit =
    hasChanged('splitMode') || (hasChanged('shares') && !hasChanged('amountMinor'));
  const previousAmount = formatMoney(details.previousAmountMinor, space.currency);
  const labels = [
    hasChanged('amountMinor') && t('activity.previousAmount', { amount: previousAmount }),
    hasChanged('expenseDate') && t('activity.newDate'),
    hasChanged('category') && t('activity.newCategory'),
    hasChanged('payerMemberId') && t('activity.newPayer'),
    hasNewSplit && t('activity.newSplit'),
  ].filter(Boolean);

  return (
    <>
      {details.previousTitle !== details.title && (
        <Text variant="caption" color="textSecondary">
          {t('activity.previousTitle', { title: details.previousTitle })}
        </Text>
      )}
      {labels.length > 0 && (
        <View style={styles.badges}>
          {labels.map((label) => (
            <Badge key={label} label={label} tone="info" />
          ))}
        </View>
      )}
    </>
  );
}

/** Lists what an edit changed. `details` are those of an 'expense_changed' activity. */
export function EditChanges({ details }) {
  return details.changes ? <ChangeList details={details} /> : <ChangeSummary details={details} />;
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginTop: spacing.xs, borderRadius: radii.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  text: { flexShrink: 1 },
  before: { textDecorationLine: 'line-through' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
});
