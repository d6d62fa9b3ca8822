import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { StyleSheet } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import { useTheme } from '../../hooks/useTheme';

const DIRECTIONAL_NAME_PATTERN =
  /^((arrow|chevron|chevron-double)-(left|right)|send|logout|undo|skip-next|exit-to-app)/;

/** A decorative icon: the control or row that contains it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { getColor } = useTheme();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_NAME_PATTERN.test(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={getColor(color)}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
