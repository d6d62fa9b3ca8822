import { useState } from 'react';

/**
 * Lets a submit handler wait for a confirmation sheet. `requestConfirmation(subject)` resolves to
 * whether the user confirmed. Until then `confirmation` is `{ subject, onConfirm, onClose }`, and
 * otherwise null.
 */
export function useConfirmation() {
  const [confirmation, setConfirmation] = useState(null);

  function requestConfirmation(subject) {
    return new Promise((resolve) => {
      function finish(isConfirmed) {
        setConfirmation(null);
        resolve(isConfirmed);
      }
      setConfirmation({ subject, onConfirm: () => finish(true), onClose: () => finish(false) });
    });
  }

  return { confirmation, requestConfirmation };
}
