import { listExpenseChanges } from '@hanjip/domain/expenses';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { RowGroup, SectionHeader, Text } from '../ui';
import { useChangeRows } from './expenseChanges';

function VersionValue({ versionLabel, value }) {
  return (
    <Text variant="bodyStrong" aria-label={`${versionLabel}: ${value}`} style={styles.column}>
      {value}
    </Text>
  );
}

/** Shows side by side each field in which the user's rejected version differs from the server's. */
export function ExpenseDifferences({ own, stored }) {
  const { t } = useTranslation();
  const rows = useChangeRows(listExpenseChanges(stored, own), own);
  const [ownLabel, storedLabel] = [t('outbox.ownVersion'), t('outbox.storedVersion')];
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('expenses.changes.differences')} />
      <RowGroup>
        <View style={[styles.row, styles.columns]}>
          {[ownLabel, storedLabel].map((label) => (
            <Text key={label} variant="labelStrong" color="primaryDark" style={styles.column}>
              {label}
            </Text>
          ))}
        </View>
        {rows.map(({ key, label, before, after }) => (
          <View key={key} accessible style={styles.row}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <View style={styles.columns}>
              <VersionValue versionLabel={ownLabel} value={after} />
              <VersionValue versionLabel={storedLabel} value={before} />
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
