import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { pressButton } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { getGreeting } from '../utils/greeting';

jest.mock('expo-splash-screen');
jest.mock('../utils/greeting');

const renderError = new Error('render failed');

const renderFailingApp = () => {
  getGreeting.mockImplementation(() => {
    throw renderError;
  });
  return renderApp({ services: { crashReporter: { reportError: jest.fn() } } });
};

// React logs each error that a boundary catches.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('reports a render error', async () => {
  const { services } = await renderFailingApp();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

test('an error in the first render hides the splash screen', async () => {
  await renderFailingApp();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('Retry renders the app again', async () => {
  await renderFailingApp();
  getGreeting.mockReturnValue('Good morning');

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
});
