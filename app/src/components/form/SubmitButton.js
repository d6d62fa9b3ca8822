import { useStore } from '@tanstack/react-form';

import { submitForm } from '../../utils/submitForm';
import { Button } from '../ui';

export function SubmitButton({ form, ...buttonProps }) {
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button isBusy={isSubmitting} onPress={() => submitForm(form)} {...buttonProps} />;
}
