import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VARIANTS = [
  { colorScheme: 'light', width: 390 },
  { colorScheme: 'light', width: 320 },
  { colorScheme: 'dark', width: 320 },
  { colorScheme: 'dark', width: 390 },
];

export const SMALL_PHONE_HEIGHT = 568;
export const HEIGHT_ABOVE_KEYBOARD = 440;

const LAYOUT_DELAY_MS = 300;
// Expo shows its badge whenever a file changes, and a new screenshot is such a file.
const HIDE_REFRESH_BADGE_CSS = '.__expo_fast_refresh { display: none !important }';

const listSeriousViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch and by screen reader gesture, not by keyboard focus.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
};

// Shared by all captures, because each new page starts a browser process.
let compositionPage;

const saveSideBySide = async (browser, images, path) => {
  compositionPage ??= await browser.newPage({ viewport: { width: 1500, height: 400 } });
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await compositionPage.setContent(
    `<main style="display:inline-flex;gap:12px">${tags.join('')}</main>`,
  );
  await compositionPage.locator('main').screenshot({ path });
};

/**
 * Writes screenshots/<name>.png with the current screen in both themes at 320 and 390 dp, and
 * checks both themes with axe. It first waits until `text` is visible. A larger `height` shows
 * more of a scrolling screen.
 */
export const captureScreen = async (page, name, { text, height = 844 } = {}) => {
  if (text) await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  const originalViewport = page.viewportSize();
  const images = [];
  await page.mouse.move(0, 0);
  for (const { colorScheme, width } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    images.push(await page.screenshot({ animations: 'disabled', style: HIDE_REFRESH_BADGE_CSS }));
  }
  await saveSideBySide(page.context().browser(), images, `screenshots/${name}.png`);

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(originalViewport);
};
