import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { expectText, foregroundApp, launchApp, setClock } from '../../../dev/testing/doseScenario';
import { pressButton } from '../../../dev/testing/interactions';

test('denied notifications get a banner that opens settings', async () => {
  await launchApp({ permissions: { notifications: 'denied' } });

  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the exact alarm banner goes away on return from its settings', async () => {
  await launchApp({ permissions: { exactAlarms: 'denied' } });
  await pressButton('Open alarm settings');

  foregroundApp();

  await waitFor(() => expect(screen.queryByText(/up to an hour late/)).toBeNull());
});

test('a caregiver who was never asked can allow notifications from the banner', async () => {
  await launchApp({ permissions: { notifications: 'undetermined' } });

  await pressButton('Allow notifications');

  await waitFor(() => expect(screen.queryByText('Reminders are off')).toBeNull());
});

test('Account sends a test reminder', async () => {
  await launchApp({ path: 'account' });

  await pressButton('Send a test reminder');
  setClock('07:10');

  await expectText('Reminders are working');
});
