import { create } from 'zustand';

interface ConnectivityState {
  isNetworkConnected: boolean;
  /** The last API request got the API's answer. False behind a captive portal. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isNetworkConnected: true,
  isServerReachable: true,
}));

export function setNetworkConnected(isNetworkConnected: boolean): void {
  useConnectivityStore.setState({ isNetworkConnected, isServerReachable: true });
}

export function setServerReachable(isServerReachable: boolean): void {
  if (useConnectivityStore.getState().isServerReachable !== isServerReachable)
    useConnectivityStore.setState({ isServerReachable });
}
