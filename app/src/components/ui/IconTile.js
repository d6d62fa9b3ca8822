import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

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

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
