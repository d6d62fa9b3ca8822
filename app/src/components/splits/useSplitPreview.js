import { useCallback, useMemo } from 'react';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useExpenseSuggestions } from '../../queries/expenseSuggestions';
import { useFormValue } from '../ui/form';
import { evaluateSplit } from './evaluateSplit';
import { resolveSplitDraft } from './splitDraft';

/** Returns what a split depends on besides the form's values. */
export function useSplitContext() {
  const { space, members } = useCurrentSpace();
  const { defaultSplit } = useExpenseSuggestions(space.id);
  const { currency } = space;
  return useMemo(() => ({ members, currency, defaultSplit }), [members, currency, defaultSplit]);
}

/** Returns the result of evaluateSplit. It follows the split's fields of `form`, and no others. */
export function useSplitPreview(form) {
  const context = useSplitContext();
  const split = useFormValue(form, 'split');
  const suggestedSplit = useFormValue(form, 'suggestedSplit');
  const amountMinor = useFormValue(form, 'amountMinor');
  const typedCurrency = useFormValue(form, 'typedCurrency');
  const payerMemberId = useFormValue(form, 'payerMemberId');
  const isForEveryone = useFormValue(form, 'isForEveryone');
  return useMemo(
    () =>
      evaluateSplit(
        { split, suggestedSplit, amountMinor, typedCurrency, payerMemberId, isForEveryone },
        context,
      ),
    [split, suggestedSplit, amountMinor, typedCurrency, payerMemberId, isForEveryone, context],
  );
}

/** Returns `updateDraft(getNextDraft)`, which keeps its identity while the user types. */
export function useDraftUpdater(form) {
  const context = useSplitContext();
  return useCallback(
    (getNextDraft) =>
      form.setFieldValue('split', getNextDraft(resolveSplitDraft(form.state.values, context))),
    [form, context],
  );
}
