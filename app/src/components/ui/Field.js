import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text, TextSlot } from './Text';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text variant="caption" color="danger" style={styles.errorMessage}>
        {message}
      </Text>
    </View>
  );
}

/** The label above a control and the hint or error below it. */
export function Field({ label, hint, error, counter, children, style }) {
  return (
    <View style={[styles.field, style]}>
      <TextSlot content={label} variant="label" color="textSecondary" />
      {children}
      {error || hint || counter ? (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <TextSlot content={hint} variant="caption" color="textSecondary" />
            )}
          </View>
          <TextSlot content={counter} variant="small" color="textSecondary" />
        </View>
      ) : null}
    </View>
  );
}

/** The box that TextField and SelectField draw around their value. */
export const useFieldBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInput,
  },
  focused: { borderColor: colors.primaryDark, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: 0.6 },
}));

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  errorMessage: { flexShrink: 1 },
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
