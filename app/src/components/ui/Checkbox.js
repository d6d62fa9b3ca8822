import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { Icon } from './Icon';
import { Text, TextSlot } from './Text';
import { Touchable } from './Touchable';

export function Checkbox({ isChecked, onChange, label, description, children, style }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        size={26}
        color={isChecked ? 'primaryDark' : 'textSecondary'}
      />
      {children ?? (
        <View style={styles.body}>
          <Text variant="bodyStrong">{label}</Text>
          <TextSlot content={description} variant="caption" color="textSecondary" />
        </View>
      )}
    </Touchable>
  );
}

export function RadioIcon({ isSelected, size }) {
  return (
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      size={size}
      color={isSelected ? 'primaryDark' : 'textSecondary'}
    />
  );
}

export function RadioOption({ label, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RadioIcon isSelected={isSelected} />
      <Text style={styles.body}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  body: { flex: 1 },
});
