import { captureScreen } from './captureScreen';
import { tapButton } from './controls';
import { disconnectApi, failApi, reconnectApi, stallApi } from './device';
import { expect } from './fixtures';

const HEIGHT = 667;

/**
 * Captures <name>-server-error, <name>-offline and <name>-loading for the screen that `openScreen`
 * opens, by intercepting the requests that start with `apiPath`.
 */
export const captureRequestStates = async (page, name, { apiPath, openScreen }) => {
  await failApi(page, apiPath);
  await openScreen();
  await captureScreen(page, `${name}-server-error`, { text: /went wrong/, height: HEIGHT });

  await disconnectApi(page, apiPath);
  await tapButton(page, 'Retry');
  await captureScreen(page, `${name}-offline`, { text: 'You’re offline', height: HEIGHT });

  await stallApi(page, apiPath);
  await tapButton(page, 'Retry');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, `${name}-loading`, { height: HEIGHT });
  await reconnectApi(page);
};
