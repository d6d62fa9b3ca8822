import { screen, waitFor } from '@testing-library/react-native';

/** Waits until `text` is shown. Takes the arguments of getByText. */
export function expectText(text, options) {
  return waitFor(() => expect(screen.getByText(text, options)).toBeOnTheScreen());
}
