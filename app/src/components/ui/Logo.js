import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

export function Logo({ size = 84, style }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={style}>
      <Rect width={100} height={100} rx={28} fill={colors.brand} />
      <Path d="M48 21 23.8 41.2Q22 42.7 22 45V73Q22 78 27 78H48Z" fill={colors.onDark} />
      <Path d="M52 21 76.2 41.2Q78 42.7 78 45V73Q78 78 73 78H52Z" fill={colors.primary} />
    </Svg>
  );
}
