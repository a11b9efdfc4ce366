import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

export const pressControl = async (role, name) => {
  fireEvent.press(await screen.findByRole(role, { name }));
};

export const openSymptomStep = async (ageLabel = '0–3 months') => {
  await renderApp({ path: 'symptoms' });
  await pressControl('radio', ageLabel);
  await screen.findByRole('heading', { name: 'What do you see?' });
};

export const pickSymptoms = async (...names) => {
  for (const name of names) await pressControl('checkbox', name);
};
