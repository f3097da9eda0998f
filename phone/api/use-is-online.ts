import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToOnline(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False without a network, and while the API is down or hanging. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}
