import {
  createPushService,
  HEARTBEAT_INTERVAL_MS,
  INITIAL_RETRY_DELAY_MS,
  REPLY_TIMEOUT_MS,
  REVOKED_CLOSE_CODE,
} from './push';

const TOKEN_MESSAGE = '{"pushToken":"push-token"}';

let sockets;
let push;
let messages;

const receiveMessage = (message) => sockets.at(-1).onmessage({ data: JSON.stringify(message) });

const acceptConnection = () => {
  sockets.at(-1).onopen();
  receiveMessage({ type: 'registered' });
};

const dropConnection = (code = 1006) => sockets.at(-1).onclose({ code });

const measureRetryDelay = () => {
  const startTime = Date.now();
  dropConnection();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  sockets = [];
  messages = [];
  globalThis.WebSocket = jest.fn((url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  push = createPushService('https://api.example.com/');
  push.onMessage((message) => messages.push(message));
  push.register('push-token');
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token as the first message, and not in the URL', () => {
  acceptConnection();

  expect(sockets[0].url).toBe('wss://api.example.com/live-updates');
  expect(sockets[0].send.mock.calls).toEqual([[TOKEN_MESSAGE]]);
});

test('delivers events to the handler', () => {
  acceptConnection();
  receiveMessage({ type: 'changed', resource: 'doses' });

  expect(messages).toEqual([{ type: 'connected' }, { type: 'changed', resource: 'doses' }]);
});

test('doubles the retry delay up to its maximum', () => {
  const delays = Array.from({ length: 7 }, measureRetryDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a successful connection resets the retry delay', () => {
  measureRetryDelay();
  acceptConnection();

  expect(measureRetryDelay()).toBe(INITIAL_RETRY_DELAY_MS);
});

test('reports each reconnection', () => {
  acceptConnection();
  measureRetryDelay();
  acceptConnection();

  expect(messages).toEqual([{ type: 'connected' }, { type: 'connected' }]);
});

test('does not report an answered heartbeat', () => {
  acceptConnection();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  receiveMessage({ type: 'registered' });

  expect(sockets[0].send).toHaveBeenCalledTimes(2);
  expect(messages).toEqual([{ type: 'connected' }]);
});

test('replaces a socket that does not answer the heartbeat', () => {
  acceptConnection();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + INITIAL_RETRY_DELAY_MS);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('reports a revoked session and does not reconnect', () => {
  dropConnection(REVOKED_CLOSE_CODE);

  expect(messages).toEqual([{ type: 'revoked' }]);
  expect(jest.getTimerCount()).toBe(0);
});

test('unregister cancels a pending reconnection', () => {
  dropConnection();
  push.unregister();

  expect(jest.getTimerCount()).toBe(0);
});
