export const tapButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** `textByLabel` maps the label of each text field on the top screen to its new text. */
export const fillFields = async (page, textByLabel) => {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
};

export const pickBirthDate = async (page, ageDays) => {
  const birthDate = new Date(Date.now() - ageDays * 86_400_000).toISOString().slice(0, 10);
  await tapButton(page, /^Birth date/);
  await fillFields(page, { 'Picker value': birthDate });
  await tapButton(page, 'Done');
};
