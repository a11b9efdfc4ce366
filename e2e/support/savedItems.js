import { callApi, fetchRows } from './accounts';

export const saveItem = (page, { token }, type, refId) =>
  callApi(page, 'POST', '/saved-items', { token, data: { type, refId } });

export const listSavedRefIds = async (page, account) =>
  (await fetchRows(page, account, '/saved-items')).map((item) => item.refId);

/** Drags `row` to the left by `distance` dp. The caller releases it with `page.mouse.up()`. */
export const dragLeft = async (page, row, distance) => {
  const { x, y, width, height } = await row.boundingBox();
  const startX = x + width - 10;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y + height / 2, { steps: 12 });
};
