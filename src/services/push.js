import { API_URL } from '../config/environment';

export const HEARTBEAT_INTERVAL_MS = 30_000;
export const REPLY_TIMEOUT_MS = 10_000;
export const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
export const REVOKED_CLOSE_CODE = 4401;

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
const getRetryDelay = (failureCount) => {
  const delay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delay * (1 - Math.random() / 2);
};

/**
 * Live updates over a WebSocket. `onMessage` handlers receive `{ type: 'connected' }` after each
 * connection, `{ type: 'changed', resource }`, and `{ type: 'revoked' }` when the session ends.
 */
export const createPushService = (apiUrl = API_URL) => {
  const handlers = new Set();
  let socket = null;
  let timer;
  let failureCount = 0;

  const emitMessage = (message) => handlers.forEach((handler) => handler(message));

  const replaceTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const closeSocket = () => {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  };

  const openSocket = (pushToken) => {
    let isConnected = false;

    const scheduleReconnection = () => {
      closeSocket();
      replaceTimer(() => openSocket(pushToken), getRetryDelay(failureCount));
      failureCount += 1;
    };

    // Resending the token is the heartbeat: a socket reports nothing when its network disappears.
    const sendToken = () => {
      socket.send(JSON.stringify({ pushToken }));
      replaceTimer(scheduleReconnection, REPLY_TIMEOUT_MS);
    };

    const handleRegistration = () => {
      failureCount = 0;
      replaceTimer(sendToken, HEARTBEAT_INTERVAL_MS);
      if (!isConnected) emitMessage({ type: 'connected' });
      isConnected = true;
    };

    const handleRevocation = () => {
      closeSocket();
      emitMessage({ type: 'revoked' });
    };

    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live-updates`);
    replaceTimer(scheduleReconnection, REPLY_TIMEOUT_MS);
    socket.onopen = sendToken;
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data);
      if (message.type === 'registered') handleRegistration();
      else emitMessage(message);
    };
    socket.onclose = ({ code }) => {
      if (code === REVOKED_CLOSE_CODE) handleRevocation();
      else scheduleReconnection();
    };
  };

  return {
    register: (pushToken) => {
      closeSocket();
      failureCount = 0;
      openSocket(pushToken);
    },
    unregister: closeSocket,
    /** Returns a function that removes `handler`. */
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
};
