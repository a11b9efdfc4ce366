import { getButton } from './controls';
import { expect } from './fixtures';

/** Types `text` in the interaction checker and selects the first match. */
export const addToInteractionList = async (page, text) => {
  await page.getByRole('searchbox', { name: 'Add a medicine' }).fill(text);
  await expect(getButton(page, 'Check')).toBeHidden();
  await page.getByRole('button', { name: text }).first().click();
};
