import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { Button } from './Button';
import { Text } from './Text';

export function SectionHeader({ title, actionLabel, actionProps, onAction, style }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, isLargeText && styles.wrappingHeader, style]}>
      <Text role="heading" variant="heading" style={isLargeText ? styles.wholeTitle : styles.title}>
        {title}
      </Text>
      {actionLabel ? (
        <Button
          label={actionLabel}
          onPress={onAction}
          variant="text"
          size="small"
          style={[styles.action, isLargeText && styles.wholeAction]}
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
  wrappingHeader: { flexWrap: 'wrap' },
  wholeTitle: { flexGrow: 1, flexShrink: 1 },
  wholeAction: { maxWidth: '100%', marginStart: -spacing.xs },
});
