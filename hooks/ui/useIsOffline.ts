import { useConnectivityStore } from '@/stores/connectivityStore';

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => !state.isNetworkConnected || !state.isServerReachable);
}
