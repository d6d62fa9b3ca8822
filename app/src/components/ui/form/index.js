export { FormAmountField } from './FormAmountField';
export { FormField } from './FormField';
export { FormLoader } from './FormLoader';
export { FormTextField } from './FormTextField';
export { SubmitButton } from './SubmitButton';
export { useCloseScreen, useCloseSheet } from './useClose';
export { submitForm, useRequestForm } from './useRequestForm';
export { validateFormValues } from './validateFormValues';
