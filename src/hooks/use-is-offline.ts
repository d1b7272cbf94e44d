import { useNetworkState } from 'expo-network';

/** The device has no network. A call can still fail as `unreachable` while this is false. */
export function useIsOffline(): boolean {
  return useNetworkState().isConnected === false;
}
