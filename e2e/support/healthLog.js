export const typeTemperature = async (page, text) => {
  await page.getByRole('button', { name: 'Add temperature' }).click();
  await page.getByRole('textbox', { name: 'temperature' }).fill(text);
};

export const saveTemperature = (page) =>
  page.getByRole('button', { name: 'Save', exact: true }).click();

/** Returns the tab in which the fake PDF service opens the summary. */
export const shareSummary = async (page) => {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Share PDF' }).click();
  const summaryPage = await popup;
  await summaryPage.waitForLoadState();
  return summaryPage;
};
