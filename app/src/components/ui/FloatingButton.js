import { radii } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button } from './Button';

/** The main action of a screen. Screen positions it through its `floatingButton` prop. */
export function FloatingButton({ icon = 'plus', ...buttonProps }) {
  const styles = useStyles();
  return <Button icon={icon} {...buttonProps} style={styles.button} />;
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: { maxWidth: '100%', borderRadius: radii.pill, ...shadows.floating },
}));
