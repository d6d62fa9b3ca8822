import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Chip } from './Chip';

export function ChipGroup({ options, value, onChange, label, isWrapping = false, style }) {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  if (isWrapping) {
    return (
      <View role="radiogroup" aria-label={label} style={[styles.wrapping, style]}>
        {chips}
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.screen },
});
