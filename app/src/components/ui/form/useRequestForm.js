import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { ApiError } from '../../../services/apiErrors';
import { showError, showErrorMessage } from '../../../services/feedback';
import { Button } from '..';
import { validateFormValues } from './validateFormValues';

export function SubmitButton({ form, ...buttonProps }) {
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button isBusy={isSubmitting} onPress={() => submitForm(form)} {...buttonProps} />;
}

/**
 * A TanStack form that validates with the API's request `schema`. Field names equal the request's
 * keys, so that each error appears beside its field. Errors appear on submit and then follow typing.
 *
 * @param schema If it declares `id`, the form supplies one UUID, so that a retry is idempotent.
 * @param currency The currency of the form's amounts, which is added to the request.
 * @param identity The `{ id, currency }` of an earlier form whose values this one continues.
 * @param buildRequest `(values, { parseAmount, parseInteger })` converts the typed values.
 * @param onSubmit Receives the parsed request.
 */
export function useRequestForm({
  defaultValues,
  schema,
  currency,
  identity,
  buildRequest = (values) => values,
  onSubmit,
}) {
  // A refetch must not replace what the user is editing.
  const [initialValues] = useState(defaultValues);
  const [id] = useState(() => identity?.id ?? randomUUID());
  const knownCurrencyRef = useRef(identity?.currency ?? currency);

  function validate(values) {
    const buildRequestWithId = (...parameters) => ({ id, ...buildRequest(...parameters) });
    return validateFormValues({ values, schema, buildRequest: buildRequestWithId });
  }

  /** After a change of currency, the first submit only reports it: the amounts predate it. */
  async function submitRequest(request) {
    if (currency !== knownCurrencyRef.current) {
      const details = { requestCurrency: knownCurrencyRef.current, spaceCurrency: currency };
      knownCurrencyRef.current = currency;
      showError({ code: 'currency_changed', details });
      return;
    }
    try {
      await onSubmit(currency ? { ...request, currency } : request);
    } catch (error) {
      if (error.code === 'currency_changed') knownCurrencyRef.current = error.details.spaceCurrency;
      throw error;
    }
  }

  return useForm({
    defaultValues: initialValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const { errors } = validate(value);
        return errors && { form: Object.values(errors)[0], fields: errors };
      },
    },
    onSubmitInvalid({ value, formApi }) {
      const [name, message] = Object.entries(validate(value).errors ?? {})[0] ?? [];
      if (name !== undefined && !formApi.getFieldInfo(name).instance) showErrorMessage(message);
    },
    onSubmit: ({ value }) => submitRequest(validate(value).request),
  });
}

/** Submits once at a time. After a failure the form stays open with what was typed. */
export async function submitForm(form) {
  if (form.state.isSubmitting) return;
  try {
    await form.handleSubmit();
  } catch (error) {
    // useApiMutation has already reported an ApiError.
    if (!(error instanceof ApiError)) showError(error);
  }
}
