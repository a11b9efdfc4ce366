// Each `name` is a control's whole accessible name, or a RegExp that matches part of it.

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

export const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

export const tapButton = (page, name) => getButton(page, name).click();

export const tapRadio = (page, name) => getRadio(page, name).click();

/** `textByLabel` maps the label of each text field on the top screen to its new text. */
export const fillFields = async (page, textByLabel) => {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
};
