import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState } from 'react';

import { showErrorMessage } from '../services/feedback';
import { validateFormValues } from '../utils/validateFormValues';

/**
 * A TanStack form that validates with the API's request `schema`. Field names equal the request's
 * keys, so that each error appears beside its field. Errors appear on submit and then follow typing.
 * `buildRequest(values, { parseAmount, parseInteger })` converts the typed values; `onSubmit`
 * receives the parsed request.
 */
export function useRequestForm({
  defaultValues,
  schema,
  buildRequest = (values) => values,
  onSubmit,
}) {
  // A refetch must not replace what the user is editing.
  const [initialValues] = useState(defaultValues);
  const validate = (values) => validateFormValues({ values, schema, buildRequest });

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
    onSubmit: ({ value }) => onSubmit(validate(value).request),
  });
}
