import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Unsubscribe } from '../ports.ts';

export function subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
  // An unknown state counts as connected, because the next request settles it.
  const reportState = ({ isConnected = true }: NetworkState): void => listener(isConnected);
  void getNetworkStateAsync().then(reportState);
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
}
