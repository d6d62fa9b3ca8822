import Svg, { Path, Rect } from 'react-native-svg';

import { WORDMARK_FONT_FAMILY } from '../../config/fonts';
import { useTheme } from '../../hooks/useTheme';
import { Text } from './Text';

const APP_NAME = 'Hanjip';

export function Wordmark({ size = 26 }) {
  const fontStyle = {
    fontFamily: WORDMARK_FONT_FAMILY,
    fontSize: size,
    lineHeight: size * 1.25,
    letterSpacing: size * -0.035,
  };
  return (
    <Text role="heading" color="primaryDark" allowFontScaling={false} style={fontStyle}>
      {APP_NAME}
    </Text>
  );
}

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
