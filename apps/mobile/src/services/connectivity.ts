import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { API_URL } from './apiUrl';

function updateOnlineState({ isConnected, isInternetReachable }: NetInfoState): void {
  if (isConnected === false) {
    onlineManager.setOnline(false);
  } else if (typeof isInternetReachable === 'boolean') {
    // The value is null while a probe is in flight; the previous state holds until it ends.
    onlineManager.setOnline(isInternetReachable);
  }
}

/**
 * Feeds TanStack Query's `onlineManager`, the app's only record of connectivity. "Online" means
 * that GET /healthz succeeds, so a captive portal or a stopped server counts as offline.
 * Returns a function that stops monitoring.
 */
export function monitorConnectivity(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(updateOnlineState);
}

/** Probes the server at once if the outcome of a request contradicts the recorded state. */
export function reportReachability(isServerReachable: boolean): void {
  if (isServerReachable !== onlineManager.isOnline()) {
    void NetInfo.refresh();
  }
}
