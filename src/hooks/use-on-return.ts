import { addNetworkStateListener } from 'expo-network';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back when the network returns or the app comes to the front. */
export function useOnReturn(listener: () => unknown): void {
  const onReturn = useEffectEvent(listener);
  useEffect(() => {
    const watches = [
      addNetworkStateListener(({ isConnected }) => isConnected && onReturn()),
      AppState.addEventListener('change', (state) => state === 'active' && onReturn()),
    ];
    return () => watches.forEach((watch) => watch.remove());
  }, []);
}
