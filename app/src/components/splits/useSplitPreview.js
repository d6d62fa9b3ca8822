import { useStore } from '@tanstack/react-form';
import { useDeferredValue } from 'react';

import { previewSplit } from './splitRows';

/** Follows the split fields of `form`, and no others. */
export function useSplitPreview(form, currency) {
  const rows = useStore(form.store, (state) => state.values.participants);
  const splitMode = useStore(form.store, (state) => state.values.splitMode);
  // A new amount changes every row's share, so the rows update after the keystroke is painted.
  const amountText = useDeferredValue(useStore(form.store, (state) => state.values.amountMinor));
  const payerMemberId = useStore(form.store, (state) => state.values.payerMemberId);
  return {
    rows,
    splitMode,
    ...previewSplit({ rows, splitMode, currency, amountText, payerMemberId }),
  };
}
