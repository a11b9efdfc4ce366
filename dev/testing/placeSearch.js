import { fireEvent, screen } from '@testing-library/react-native';

export const typeLocation = async (text) => {
  const field = await screen.findByLabelText('Zip code, city or state');
  fireEvent.changeText(field, text);
  return field;
};

export const searchLocation = async (text) => fireEvent(await typeLocation(text), 'submitEditing');
