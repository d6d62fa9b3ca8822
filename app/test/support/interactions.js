import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { waitUntilSettled } from './settling';

function isMounted(element) {
  return element.parent ? isMounted(element.parent) : element === screen.UNSAFE_root;
}

/** A findBy query yields to the event loop after it matches, and a render can replace its match. */
async function findMountedElement(findElement) {
  const element = await findElement();
  return isMounted(element) ? element : findMountedElement(findElement);
}

/**
 * Calls `interact` with the result of `findElement`, a findBy query, on a settled screen. Resolves
 * when the screen has settled again.
 */
export async function interactWith(findElement, interact) {
  await waitUntilSettled();
  await interact(await findMountedElement(findElement));
  await waitUntilSettled();
}

/** Unlike userEvent.press, which takes 130 ms, this leaves no time to replace the element. */
export function pressElement(findElement) {
  // The handler's result is not awaited: it can depend on a response that the test holds back.
  return interactWith(findElement, (element) => void fireEvent.press(element));
}

export function pressControl(role, name) {
  return pressElement(() => screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressText(text) {
  return pressElement(() => screen.findByText(text));
}

/** Replaces the text of the input with this `label`. */
export function enterText(label, text) {
  return interactWith(
    () => screen.findByLabelText(label),
    (input) => userEvent.paste(input, text),
  );
}

/** One event, because the response to a complete code can remove the input during a paste. */
export function enterVerificationCode(code) {
  return interactWith(
    () => screen.findByLabelText('6-digit code'),
    (input) => void fireEvent.changeText(input, code),
  );
}
