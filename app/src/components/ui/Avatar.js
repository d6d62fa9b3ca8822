import { StyleSheet, View } from 'react-native';

import { radii } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES = ['success', 'info', 'warning', 'purple', 'pink', 'teal', 'orange'];

/** Maps an integer, or the hash of a string, to a tone. Equal keys always get the same tone. */
function getAvatarTone(colorKey) {
  const index = Number.isInteger(colorKey)
    ? colorKey
    : [...colorKey].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 65521, 0);
  return AVATAR_TONES[index % AVATAR_TONES.length];
}

export function Avatar({ name, colorKey, size = 40 }) {
  const { tones } = useTheme();
  const [initial] = [...(name ?? '').trim()];
  const tone = initial ? getAvatarTone(colorKey ?? name) : 'neutral';

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tones[tone].background },
      ]}
    >
      {initial ? (
        <Text
          variant="bodyStrong"
          color={tone}
          align="center"
          allowFontScaling={false}
          style={{ fontSize: Math.max(size * 0.38, 12), lineHeight: size }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account-outline" size={size * 0.55} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
