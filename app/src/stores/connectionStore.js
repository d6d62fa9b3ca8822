import { create } from 'zustand';

/**
 * `hasNetwork` and `networkType` ('wifi', 'cellular') are what the phone reports;
 * `isServerReachable` is what the last request found.
 */
export const useConnectionStore = create(() => ({
  hasNetwork: true,
  networkType: 'unknown',
  isServerReachable: true,
}));

export function selectIsOnline(state) {
  return state.hasNetwork && state.isServerReachable;
}

export function setServerReachable(isServerReachable) {
  useConnectionStore.setState({ isServerReachable });
}
