import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { Text, TextSlot } from './Text';

export function DetailRow({ label, value, isEmphasized = false }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      <Text
        variant={isEmphasized ? 'bodyStrong' : 'body'}
        color={isEmphasized ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={[styles.value, isLargeText && styles.wideValue]}>
        <TextSlot content={value} variant="bodyStrong" align="end" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  label: { flexShrink: 1 },
  value: { maxWidth: '62%', alignItems: 'flex-end' },
  wrappingRow: { flexWrap: 'wrap', rowGap: 0 },
  wideValue: { maxWidth: '100%', flexGrow: 1 },
});
