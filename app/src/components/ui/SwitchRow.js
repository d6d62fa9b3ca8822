import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { IconTile } from './Icon';
import { ListRow } from './ListRow';

/** The whole row is the control; the Switch only displays `value`. */
export function SwitchRow({ label, description, icon, tone, value, onChange }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      title={label}
      subtitle={description}
      leading={icon ? <IconTile icon={icon} tone={tone} /> : null}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.borderStrong, true: colors.primary }}
            ios_backgroundColor={colors.borderStrong}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
