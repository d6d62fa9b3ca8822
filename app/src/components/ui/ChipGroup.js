import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Chip } from './Chip';

export function ChipGroup({ options, value, onChange, label, variant, isWrapping = false }) {
  const scrollViewRef = useRef(null);
  const [initialValue] = useState(value);
  const { width: windowWidth } = useWindowDimensions();

  function centerChip({ nativeEvent: { layout } }) {
    const x = Math.max(layout.x + (layout.width - windowWidth) / 2, 0);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      variant={variant}
      onLayout={option.value === initialValue ? centerChip : undefined}
      onPress={() => onChange(option.value)}
    />
  ));

  if (isWrapping) {
    return (
      <View role="radiogroup" aria-label={label} style={styles.wrapping}>
        {chips}
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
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
