import { useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';

import { queryClient } from '../services/queryClient';
import { getSession, subscribeToSession } from '../services/session';

const EXPIRED_REASON = 'Please sign in again. Your reminders and unsent changes are safe.';

const SessionContext = createContext(null);

export const SessionProvider = ({ children }) => {
  const navigation = useNavigation();
  const session = useSyncExternalStore(subscribeToSession, getSession);
  const pendingActionRef = useRef(null);

  useEffect(() => {
    const openSignInIfExpired = () => {
      const { user, isSignedIn } = getSession();
      if (!user || isSignedIn) return;
      pendingActionRef.current = null;
      navigation.navigate('SignIn', { reason: EXPIRED_REASON });
    };
    const unsubscribeFromSession = subscribeToSession(openSignInIfExpired);
    // Once dismissed, sign-in returns for a rejected save, but not for a background refetch.
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe(({ action }) => {
      if (action?.type === 'error' && action.error.status === 401) openSignInIfExpired();
    });
    return () => {
      unsubscribeFromSession();
      unsubscribeFromMutations();
    };
  }, [navigation]);

  const value = useMemo(
    () => ({
      ...session,
      /** Runs `action` now, or after the caregiver signs in. `reason` says what signing in adds. */
      requireSignIn: ({ reason, action } = {}) => {
        if (getSession().isSignedIn) {
          action?.();
          return;
        }
        pendingActionRef.current = action;
        navigation.navigate('SignIn', reason && { reason });
      },
      /** The sign-in screens call this after they have closed. */
      runPendingAction: () => {
        const action = pendingActionRef.current;
        pendingActionRef.current = null;
        action?.();
      },
    }),
    [navigation, session],
  );

  return <SessionContext value={value}>{children}</SessionContext>;
};

/** `user` is null for a guest. It stays set, with `isSignedIn` false, after the token expires. */
export const useSession = () => use(SessionContext);
