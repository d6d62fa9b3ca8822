import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Text } from '../ui';

/** The first row of a card: `leading`, a title above a subtitle, and `trailing`. */
export function CardHeading({
  leading,
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  trailing,
}) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={subtitleColor}>
          {subtitle}
        </Text>
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
});
