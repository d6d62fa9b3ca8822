export { FormAmountField } from './formFields';
export { FormField } from './formFields';
export { FormLoader } from './FormLoader';
export { FormTextField } from './formFields';
export { SubmitButton } from './useRequestForm';
export { useCloseScreen, useCloseSheet } from './useClose';
export { submitForm, useRequestForm } from './useRequestForm';
export { validateFormValues } from './validateFormValues';
