import { useContext } from 'react';
import { TextInput } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { IsInsideSheetContext } from './contexts';

/** An unstyled input. Inside a sheet it is the sheet's input, which keeps the sheet above the keyboard. */
export function BaseInput({ onFocus, onBlur, onFocusChange, style, ...inputProps }) {
  const { name: themeName, colors } = useTheme();
  const styles = useStyles();
  const { SheetTextInput } = useAdapters();
  const Input = useContext(IsInsideSheetContext) ? SheetTextInput : TextInput;

  function handleFocus(event) {
    onFocusChange?.(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    onFocusChange?.(false);
    onBlur?.(event);
  }

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      cursorColor={colors.primaryDark}
      keyboardAppearance={themeName}
      maxFontSizeMultiplier={2}
      onFocus={handleFocus}
      onBlur={handleBlur}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    includeFontPadding: false,
  },
}));
