import { create } from 'zustand';
import { ConnectionError } from '@/services/api/apiErrors';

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

/** Call before a Firestore write, which would otherwise wait silently for the network. */
export function requireConnection(): void {
  if (!useConnectivityStore.getState().isNetworkConnected)
    throw new ConnectionError('isNetworkConnected is false');
}
