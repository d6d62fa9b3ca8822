export { submitForm } from '../components/form/useRequestForm';
