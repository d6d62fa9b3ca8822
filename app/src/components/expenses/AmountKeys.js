import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { radii, sizes } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { createThemedStyles } from '../../hooks/useTheme';
import { hasOperator, insertAmountKey } from '../../utils/amountInput';
import { Text, Touchable } from '../ui';

/** The keys outlast a blur by this long, so that a press that takes the focus still reaches them. */
const HIDE_DELAY_MS = 250;

const KEYS = [
  { text: '+', labelKey: 'expenseForm.keys.plus' },
  { text: '−', labelKey: 'expenseForm.keys.minus' },
  { text: '×', labelKey: 'expenseForm.keys.times' },
  { text: '000', labelKey: 'expenseForm.keys.thousand' },
];

/** Connects the keys to the amount's input, which takes `inputProps`. */
export function useAmountKeys(form) {
  const { space } = useCurrentSpace();
  const inputRef = useRef(null);
  const selectionRef = useRef(null);
  const [forcedSelection, setForcedSelection] = useState(undefined);
  const [isFocused, setIsFocused] = useState(false);
  const wasFocused = useDebouncedValue(isFocused, HIDE_DELAY_MS);

  function insertKey(key) {
    const { amountMinor: text, typedCurrency } = form.state.values;
    const selection = selectionRef.current ?? { start: text.length, end: text.length };
    const currency = typedCurrency ?? space.currency;
    const { nextText, cursorIndex } = insertAmountKey(key, { text, selection, currency });
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    form.setFieldValue('amountMinor', nextText);
    setForcedSelection(selectionRef.current);
    inputRef.current.focus();
  }

  return {
    areKeysVisible: isFocused || wasFocused,
    insertKey,
    inputProps: {
      ref: inputRef,
      selection: forcedSelection,
      onFocusChange: setIsFocused,
      onChange: () => setForcedSelection(undefined),
      onSelectionChange({ nativeEvent }) {
        selectionRef.current = nativeEvent.selection;
        setForcedSelection(undefined);
      },
    },
  };
}

/** The keys that a phone's number pad lacks. */
export function AmountKeys({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return KEYS.map(({ text, labelKey }) => (
    <Touchable key={text} aria-label={t(labelKey)} onPress={() => onPress(text)} style={styles.key}>
      <Text
        variant={hasOperator(text) ? 'headline' : 'heading'}
        isNumeric
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </Text>
    </Touchable>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
