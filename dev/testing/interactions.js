import { fireEvent, screen } from '@testing-library/react-native';

/** Does not await the press handler, whose promise stays pending while a dialog is open. */
export const pressControl = async (role, name) => {
  fireEvent.press(await screen.findByRole(role, { name }));
};

export const pressButton = (name) => pressControl('button', name);

/** Like pressButton, but first waits until the button is enabled. */
export const pressEnabledButton = async (name) => {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
};

export const findHeading = (name) => screen.findByRole('heading', { name });

/** `textByLabel` maps the label of each text field to its new text. */
export const fillFields = async (textByLabel) => {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
};

/** Opens a DateTimeField, and confirms `value` in the fake picker. */
export const pickValue = async (fieldName, value) => {
  await pressButton(fieldName);
  await fillFields({ 'Picker value': value });
  await pressButton('Done');
};
