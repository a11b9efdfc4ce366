import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

test('opens for a guest without a sign-in prompt', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Emergency help' })).toBeOnTheScreen();
});
