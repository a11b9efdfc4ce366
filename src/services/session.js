// The session lives outside React because notification actions and the background task need it.
import { revokeToken } from '../api/accounts';
import { configureAuthentication } from '../api/client';
import { queryClient } from './queryClient';
import { removeUserQueries, restoreQueries, startPersistingQueries } from './queryPersistence';
import { getDeviceKey, readValue, removeUserValues, writeValue } from './storage';

export const SESSION_KEY = getDeviceKey('session');

// After a 401, `user` stays and `isSignedIn` is false: the cache, reminders and queue are kept.
const GUEST_SESSION = { user: null, isSignedIn: false };

let session = GUEST_SESSION;
// Undefined until token storage has been read without an error.
let token;
const listeners = new Set();

export const getSession = () => session;

export const subscribeToSession = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const notifyListeners = () => listeners.forEach((listener) => listener());

const saveSession = (nextSession) => {
  session = nextSession;
  notifyListeners();
  return writeValue(SESSION_KEY, nextSession);
};

/** Returns the bearer token, or null. A storage error is not a sign-out: the next call retries. */
export const getSessionToken = async (services) => {
  if (!session.isSignedIn) return null;
  if (token === undefined) token = await services.tokenStorage.readToken().catch(() => undefined);
  return token ?? null;
};

const expireSession = async (rejectedToken) => {
  if (session.isSignedIn && rejectedToken === token) {
    await saveSession({ ...session, isSignedIn: false });
  }
};

const loadSession = async (services) => {
  const onError = services.crashReporter.reportError;
  token = undefined;
  configureAuthentication({
    getToken: () => getSessionToken(services),
    onUnauthorized: expireSession,
  });
  session = (await readValue(SESSION_KEY)) ?? GUEST_SESSION;
  await restoreQueries({ userId: session.user?.id, onError });
  startPersistingQueries({ getUserId: () => session.user?.id, onError });
  notifyListeners();
};

const restorations = new WeakMap();

/**
 * Loads the session and the offline cache, once for each `services`. Sends no request. After a
 * failure the next call retries: iOS can start the app while its storage is still locked.
 */
export const restoreSession = (services) => {
  if (!restorations.has(services)) {
    const restoration = loadSession(services);
    restorations.set(services, restoration);
    restoration.catch(() => restorations.delete(services));
  }
  return restorations.get(services);
};

/** Removes the user's token, cache, queue, photos and notifications from this phone. */
export const endSession = async (services) => {
  const { user } = session;
  if (!user) return;
  token = null;
  removeUserQueries();
  // A failed step must not prevent the others.
  const removals = [
    saveSession(GUEST_SESSION),
    removeUserValues(user.id),
    services.tokenStorage.deleteToken(),
    services.notifications.cancelAll(),
    services.photos.clearCache(),
  ];
  await Promise.all(removals.map((removal) => removal.catch(services.crashReporter.reportError)));
};

/** Works offline too. The server then keeps the discarded token until it expires. */
export const signOut = async (services) => {
  const discardedToken = await getSessionToken(services);
  await endSession(services);
  if (discardedToken) revokeToken(discardedToken).catch(() => {});
};

/** `credentials` is the `{ token, user }` response of sign-in or sign-up. */
export const startSession = async (services, credentials) => {
  if (session.user?.id !== credentials.user.id) await endSession(services);
  await services.tokenStorage.writeToken(credentials.token);
  token = credentials.token;
  await saveSession({ user: credentials.user, isSignedIn: true });
  queryClient.invalidateQueries({ predicate: (query) => query.state.error?.status === 401 });
};

export const updateSessionUser = async (user) => {
  if (session.user?.id === user.id) await saveSession({ ...session, user });
};
