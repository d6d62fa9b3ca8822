export {
  FormAmountField,
  FormField,
  FormSelectField,
  FormTextField,
  useFormValue,
  useFormValues,
} from './formFields';
export { FormLoader } from './FormLoader';
export { useCloseScreen, useCloseSheet } from './useClose';
export { SubmitButton, submitForm, useRequestForm } from './useRequestForm';
export { validateFormValues } from './validateFormValues';
