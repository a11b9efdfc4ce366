import { test as baseTest, expect } from '@playwright/test';

// Chromium itself logs these for a 4xx response, for failApi and for disconnectApi.
const EXPECTED_NETWORK_LOG =
  /^Failed to load resource: (net::|.* status of (4|502))|^WebSocket connection/;

/** Returns an array that receives each console error and uncaught exception in `context`. */
const collectErrors = (context) => {
  const errors = [];
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_NETWORK_LOG.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
};

/** Playwright's `test`, which also fails on a console error. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const errors = collectErrors(context);
    await runTest(context);
    expect(errors).toEqual([]);
  },
});

export { expect };
