import { StyleSheet, View } from 'react-native';

import { Text } from '../components/ui';
import { spacing } from '../config/theme';

export function SheetHeader({ title, subtitle, action }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
