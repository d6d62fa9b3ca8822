export { DiscardGuard } from './DiscardGuard';
export { FormAmountField } from './FormAmountField';
export { FormDateField } from './FormDateField';
export { FormField } from './FormField';
export { FormLoader } from './FormLoader';
export { FormPickerField } from './FormPickerField';
export { FormTextField } from './FormTextField';
export { SubmitButton } from './SubmitButton';
