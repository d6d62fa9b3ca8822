import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@hanjip/domain/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text, Touchable } from '../ui';
import { submitForm } from '../ui/form';
import { FormTextField } from '../ui/form/formFields';

export function DisplayNameField({ form }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={form}
      name="displayName"
      label={t('settings.displayName')}
      icon="account-outline"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => submitForm(form)}
    />
  );
}

export function LanguageGrid({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {LANGUAGES.map((language) => {
        const isSelected = language === value;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={language}
            onPress={() => onChange(language)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'primaryDark' : 'text'}
              align="center"
              language={language}
              maxFontSizeMultiplier={1.25}
            >
              {NATIVE_LANGUAGE_NAMES[language]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 52,
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
