import { MAX_MEMBER_COUNT, MAX_PERSON_NAME_LENGTH } from '@hanjip/domain/schemas/memberSchemas';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Field, IconButton, TextField } from '../ui';
import { FormField } from '../ui/form';

const MAX_GUEST_COUNT = MAX_MEMBER_COUNT - 1;

/** One input for each name in the form's `guestNames`, followed by an empty one for the next. */
export function GuestNamesField({ form, hint }) {
  const { t } = useTranslation();
  const inputsRef = useRef([]);

  function renderRows({ value: names, onChange }) {
    const hasEmptyRow = names.length < MAX_GUEST_COUNT && names.at(-1) !== '';
    const rowNames = hasEmptyRow ? [...names, ''] : names;

    function changeName(index, text) {
      onChange(rowNames.map((name, rowIndex) => (rowIndex === index ? text : name)));
    }

    function focusNextInput(index) {
      const nextInput = inputsRef.current[index + 1];
      if (nextInput) nextInput.focus();
      else inputsRef.current[index].blur();
    }

    return rowNames.map((name, index) => (
      <View key={index} style={styles.row}>
        <TextField
          ref={(input) => {
            inputsRef.current[index] = input;
          }}
          label={t('spaceForm.guestNumber', { number: index + 1 })}
          isLabelHidden
          icon={name ? 'account-outline' : 'account-plus-outline'}
          placeholder={t('spaceForm.guestPlaceholder')}
          value={name}
          onChangeText={(text) => changeName(index, text)}
          maxLength={MAX_PERSON_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusNextInput(index)}
          style={styles.input}
        />
        {name !== '' && (
          <IconButton
            icon="close"
            variant="muted"
            label={t('spaceForm.removeGuest', { name })}
            onPress={() => onChange(names.filter((_, rowIndex) => rowIndex !== index))}
          />
        )}
      </View>
    ));
  }

  return (
    <Field label={t('spaceForm.guests')} hint={hint}>
      <FormField form={form} name="guestNames">
        {renderRows}
      </FormField>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
});
