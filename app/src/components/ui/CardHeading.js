import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { Text } from './Text';

/** The first row of a card: `leading`, a title above a subtitle, and `trailing`. */
export function CardHeading({
  leading,
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  trailing,
}) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && leading}
      <View style={styles.body}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // A long amount moves to a line of its own instead of being truncated.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexBasis: 88 },
  trailing: { maxWidth: '100%', marginStart: 'auto', alignItems: 'flex-end' },
});
