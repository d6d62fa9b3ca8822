import { create } from 'zustand';

/**
 * What covers a screen. `sheets` holds `{ id, topPosition }` in the order of opening, where
 * `topPosition` is a shared value. `toastObstacles` holds `{ height, isBehindKeyboard }`.
 */
export const useOverlayStore = create(() => ({ sheets: [], toastObstacles: [] }));

function addEntry(listName, entry) {
  useOverlayStore.setState((state) => ({ [listName]: [...state[listName], entry] }));
  return function removeEntry() {
    useOverlayStore.setState((state) => ({
      [listName]: state[listName].filter((otherEntry) => otherEntry !== entry),
    }));
  };
}

/** Returns the function that unregisters `sheet`. */
export function registerSheet(sheet) {
  return addEntry('sheets', sheet);
}

/** Returns the function that unregisters `obstacle`. */
export function registerToastObstacle(obstacle) {
  return addEntry('toastObstacles', obstacle);
}

export function selectTopSheet(state) {
  return state.sheets.at(-1);
}
