import { create } from 'zustand';

/**
 * `hasNetwork` and `networkType` ('wifi', 'cellular') are what the phone reports;
 * `isServerReachable` is what the last request found. `requiredUpdate` holds the details of an
 * update_required error once the server has refused this version.
 */
export const useConnectionStore = create(() => ({
  hasNetwork: true,
  networkType: 'unknown',
  isServerReachable: true,
  requiredUpdate: null,
}));

export function selectIsOnline(state) {
  return state.hasNetwork && state.isServerReachable;
}

export function setServerReachable(isServerReachable) {
  useConnectionStore.setState({ isServerReachable });
}

export function setRequiredUpdate(requiredUpdate) {
  useConnectionStore.setState({ requiredUpdate });
}
