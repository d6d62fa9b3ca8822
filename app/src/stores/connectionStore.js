import { create } from 'zustand';

/** `hasNetwork` is what the phone reports; `isServerReachable` is what the last request found. */
export const useConnectionStore = create(() => ({ hasNetwork: true, isServerReachable: true }));

export function selectIsOnline(state) {
  return state.hasNetwork && state.isServerReachable;
}

export function setServerReachable(isServerReachable) {
  useConnectionStore.setState({ isServerReachable });
}
