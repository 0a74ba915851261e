import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/services/interfaces/NetworkMonitor';

export const deviceNetworkMonitor: NetworkMonitor = {
  watchConnection(onChange) {
    // The default probe polls a third party's server. API responses show reachability instead.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
  },
};
