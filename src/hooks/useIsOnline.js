import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToConnectivity = (listener) => onlineManager.subscribe(listener);

export const useIsOnline = () =>
  useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
