// Only Date is faked, because requests go over a real socket.
const REAL_APIS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Starts the clock at the Date `now`. renderApp restores the real one after each test. */
export const startFakeClock = (now) => {
  jest.useFakeTimers({ now, doNotFake: REAL_APIS, advanceTimers: true });
};
