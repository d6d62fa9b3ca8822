import { WORDMARK_FONT_FAMILY } from '../../config/fonts';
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
