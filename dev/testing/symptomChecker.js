import { screen } from '@testing-library/react-native';

import { pressControl } from './interactions';
import { renderApp } from './renderApp';

export const openSymptomStep = async (ageLabel = '0–3 months') => {
  await renderApp({ path: 'symptoms' });
  await pressControl('radio', ageLabel);
  await screen.findByRole('heading', { name: 'What do you see?' });
};

export const pickSymptoms = async (...names) => {
  for (const name of names) await pressControl('checkbox', name);
};
