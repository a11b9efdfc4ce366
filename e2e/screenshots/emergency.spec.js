import { captureScreen } from '../support/captureScreen';
import { tapRadio } from '../support/controls';
import { test } from '../support/fixtures';

test('Emergency help', async ({ page }) => {
  await page.goto('/emergency');
  for (const topic of ['Danger signs', 'Choking', 'CPR', 'Poison']) {
    await tapRadio(page, topic);
    await captureScreen(page, `emergency/${topic.toLowerCase().replace(' ', '-')}`);
  }
});
