import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Button } from './Button';
import { Text } from './Text';

export function SectionHeader({ title, actionLabel, actionProps, onAction, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {actionLabel ? (
        <Button
          label={actionLabel}
          onPress={onAction}
          variant="text"
          size="small"
          style={styles.action}
          {...actionProps}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  title: { flex: 1 },
  // The negative margin keeps the 44-point target from making the header taller.
  action: { maxWidth: '50%', marginVertical: -10, paddingHorizontal: spacing.xs },
});
