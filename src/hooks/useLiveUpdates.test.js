import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildBaby } from '../../dev/api-server/fixtures/babies';
import { buildUser } from '../../dev/api-server/fixtures/users';
import { apiServer, renderApp } from '../../dev/testing/renderApp';

const openHome = async () => {
  apiServer.tables.babies = [buildBaby()];
  const { services } = await renderApp({ isSignedIn: true });
  await screen.findByText('Bean');
  return services;
};

afterEach(() => focusManager.setFocused(undefined));

test('a guest opens no socket', async () => {
  const { services } = await renderApp();

  expect(services.push.getRegisteredToken()).toBeNull();
});

test('the socket closes in the background', async () => {
  const { push } = await openHome();

  await act(async () => focusManager.setFocused(false));

  expect(push.getRegisteredToken()).toBeNull();
});

test('the socket reopens in the foreground', async () => {
  const { push } = await openHome();
  await act(async () => focusManager.setFocused(false));

  await act(async () => focusManager.setFocused(true));

  expect(push.getRegisteredToken()).toBe(buildUser().pushToken);
});

test.each([{ type: 'changed', resource: 'babies' }, { type: 'connected' }])(
  '%j refetches the babies',
  async (message) => {
    const { push } = await openHome();
    apiServer.tables.babies = [buildBaby({ nickname: 'Beanie' })];

    push.emit(message);

    expect(await screen.findByText('Beanie')).toBeOnTheScreen();
  },
);
