import { StyleSheet } from 'react-native';

import { radii, shadows } from '../../config/theme';
import { Button } from './Button';

/** The main action of a screen. Screen positions it through its `floatingButton` prop. */
export function FloatingButton({ icon = 'plus', ...buttonProps }) {
  return <Button icon={icon} {...buttonProps} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', borderRadius: radii.pill, ...shadows.floating },
});
