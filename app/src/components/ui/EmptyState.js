import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { TextSlot } from './Text';

// Below this window height, the large illustration would push the action off the screen.
const MIN_HEIGHT_FOR_LARGE_ILLUSTRATION = 640;

export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isCompact = false,
  children,
}) {
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_ILLUSTRATION;

  return (
    <View style={[styles.container, !isCompact && styles.expanded]}>
      <Illustration name={illustration} width={isCompact || isShortWindow ? 130 : 200} />
      <View style={styles.texts}>
        <TextSlot
          content={title}
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          align="center"
        />
        <TextSlot content={message} color="textSecondary" align="center" />
      </View>
      {actionLabel || children ? (
        <View style={styles.actions}>
          {actionLabel ? <Button label={actionLabel} icon={actionIcon} onPress={onAction} /> : null}
          {children}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  expanded: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xxl },
  texts: { width: '100%', maxWidth: 300, gap: spacing.xs },
  actions: { width: '100%', maxWidth: 300, gap: spacing.sm, paddingTop: spacing.sm },
});
