import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Text } from './Text';

/** A further currency's total, under the main amount of a SummaryCard. */
export function SummaryLine({ label, value }) {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="onDarkSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong" color="onDark">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
