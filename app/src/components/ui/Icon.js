import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { StyleSheet, View } from 'react-native';

import { useDirection } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';

const DIRECTIONAL_NAME_PATTERN =
  /^((arrow|chevron|chevron-double)-(left|right)|send|logout|undo|skip-next|exit-to-app)/;

export function IconTile({ icon, tone = 'success', size = 44, style }) {
  const { colors, tones } = useTheme();
  const isSurface = tone === 'surface';
  const backgroundColor = isSurface ? colors.surface : tones[tone].background;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={isSurface ? 'primaryDark' : tone} />
    </View>
  );
}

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
  tile: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
