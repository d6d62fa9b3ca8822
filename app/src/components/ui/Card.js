import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

export function Card({ variant = 'surface', tone, padding = spacing.lg, style, ...viewProps }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const Container = viewProps.onPress ? Touchable : View;
  return (
    <Container
      {...viewProps}
      style={[
        styles.card,
        styles[variant],
        { paddingHorizontal: padding, paddingVertical: padding },
        tone && { borderWidth: 1.5, borderColor: tones[tone].border },
        style,
      ]}
    />
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card whose child rows are separated by dividers. */
export function RowGroup({ children, style, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card {...cardProps} style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { borderRadius: radii.lg, gap: spacing.md },
  surface: { backgroundColor: colors.surface, ...shadows.card },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.background },
  divider: { height: 1, backgroundColor: colors.divider },
  group: { paddingVertical: 2, gap: 0 },
}));
