import { expect } from '@playwright/test';

import { API_URL, APP_URL } from './addresses';

const STARTUP_TIMEOUT_MS = 600_000;

/** Waits for Django and for Metro's first build, so that no test's timeout includes them. */
const waitForServers = () =>
  expect(async () => {
    expect((await fetch(`${API_URL}/health`)).status).toBe(200);
    const html = await (await fetch(APP_URL)).text();
    const [, bundlePath] = html.match(/<script src="([^"]+)"/);
    await (await fetch(new URL(bundlePath, APP_URL))).arrayBuffer();
  }).toPass({ timeout: STARTUP_TIMEOUT_MS });

export default waitForServers;
