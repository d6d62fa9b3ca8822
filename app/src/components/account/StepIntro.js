import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useIsShortWindow } from '../../hooks/useWindowSize';
import { IconTile, Text } from '../ui';

/** The icon, question and explanation that open each sign-in step. */
export function StepIntro({ icon, title, message }) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.intro}>
      {!isShortWindow && <IconTile icon={icon} size={56} style={styles.icon} />}
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingVertical: spacing.sm },
  icon: { marginBottom: spacing.md },
});
