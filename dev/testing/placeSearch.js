import { fireEvent, screen } from '@testing-library/react-native';

export const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }));

export const typeLocation = async (text) => {
  const field = await screen.findByLabelText('Zip code, city or state');
  fireEvent.changeText(field, text);
  return field;
};

export const searchLocation = async (text) => fireEvent(await typeLocation(text), 'submitEditing');
