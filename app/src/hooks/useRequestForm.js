export { useRequestForm } from '../components/form/useRequestForm';
