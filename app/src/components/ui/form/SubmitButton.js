import { useStore } from '@tanstack/react-form';

import { Button } from '..';
import { submitForm } from './useRequestForm';

export function SubmitButton({ form, ...buttonProps }) {
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button isBusy={isSubmitting} onPress={() => submitForm(form)} {...buttonProps} />;
}
