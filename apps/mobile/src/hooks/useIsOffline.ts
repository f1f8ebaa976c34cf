import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);
const getIsOffline = () => !onlineManager.isOnline();

/** True when the phone has no connection or the server is unreachable. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribe, getIsOffline);
}
