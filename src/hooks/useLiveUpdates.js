import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { queryClient } from '../services/queryClient';
import { useIsOnline } from './useIsOnline';

const LIVE_RESOURCES = ['babies', 'doses', 'health-log', 'medications', 'orders', 'saved-items'];

const subscribeToFocus = (listener) => focusManager.subscribe(listener);

// After `connected`, refetching recovers missed events. After `revoked`, it causes the 401 that
// returns to sign-in.
const invalidateResources = (message) => {
  const resources = message.type === 'changed' ? [message.resource] : LIVE_RESOURCES;
  for (const resource of resources) queryClient.invalidateQueries({ queryKey: [resource] });
};

/** Keeps the socket open while the app is signed in, online and in the foreground. */
export const useLiveUpdates = () => {
  const { push } = useServices();
  const { user, isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const pushToken = isSignedIn && isOnline && isInForeground ? user.pushToken : null;

  useEffect(() => {
    if (!pushToken) return undefined;
    const removeHandler = push.onMessage(invalidateResources);
    push.register(pushToken);
    return () => {
      removeHandler();
      push.unregister();
    };
  }, [push, pushToken]);
};
