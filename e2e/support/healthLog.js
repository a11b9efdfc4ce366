import { tapButton } from './controls';

export const typeTemperature = async (page, text) => {
  await tapButton(page, 'Add temperature');
  await page.getByRole('textbox', { name: 'temperature' }).fill(text);
};

export const saveTemperature = (page) => tapButton(page, 'Save');

/** Returns the tab in which the fake PDF service opens the summary. */
export const shareSummary = async (page) => {
  const popup = page.waitForEvent('popup');
  await tapButton(page, 'Share PDF');
  const summaryPage = await popup;
  await summaryPage.waitForLoadState();
  return summaryPage;
};
