import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { tones } = useTheme();
  // The outer row keeps the pill from stretching in a column, without overriding `alignItems`.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
        {icon ? <Icon name={icon} size={14} color={tone} /> : null}
        <Text variant="smallStrong" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
