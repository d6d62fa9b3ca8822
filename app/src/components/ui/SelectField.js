import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { Field, useFieldBoxStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field that displays a choice; `onPress` opens the sheet that changes it. */
export function SelectField({
  label,
  isLabelHidden = false,
  value,
  placeholder,
  icon,
  leading,
  trailing,
  onPress,
  hint,
  error,
  isDisabled = false,
  hasChevron = true,
  style,
}) {
  const fieldBoxStyles = useFieldBoxStyles();
  const displayText = value || placeholder;
  return (
    <Field label={!isLabelHidden && label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={[label, displayText].filter(Boolean).join(', ')}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          fieldBoxStyles.box,
          Boolean(error) && fieldBoxStyles.invalid,
          isDisabled && fieldBoxStyles.disabled,
        ]}
      >
        {icon ? <Icon name={icon} color="textSecondary" /> : leading}
        <Text color={value ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
          {displayText}
        </Text>
        {trailing}
        {hasChevron && <Icon name="chevron-down" size={20} color="textSecondary" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: spacing.xs },
});
