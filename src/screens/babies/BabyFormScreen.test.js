import { screen } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import {
  fillFields,
  findHeading,
  pickValue,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const baby = buildBaby();

const fillNewProfile = async ({ nickname = 'Bean', birthDate = baby.birthDate } = {}) => {
  await renderApp({ path: 'baby', isSignedIn: true });
  await fillFields({ Nickname: nickname });
  await pickValue(/^Birth date/, birthDate);
};

const openProfile = async (overrides) => {
  apiServer.tables.babies.push(buildBaby(overrides));
  await renderApp({ path: `baby?babyId=${baby.id}`, isSignedIn: true });
  await screen.findByLabelText('Nickname');
};

test('pounds and ounces are saved as kilograms', async () => {
  await fillNewProfile();
  await fillFields({ Pounds: '17', Ounces: '10' });

  await pressButton('Save profile');

  await screen.findByText('Check Bean’s symptoms');
  expect(apiServer.tables.babies[0].weightKg).toBe(7.995);
});

test('a new profile has the phone’s time zone', async () => {
  await fillNewProfile();

  await pressButton('Save profile');

  await screen.findByText('Check Bean’s symptoms');
  expect(apiServer.listRequests('POST /babies')[0].body.timeZone).toBe('America/New_York');
});

test('the form shows the age for the selected birth date', async () => {
  await fillNewProfile();

  expect(await screen.findByText('Age: 7 months')).toBeOnTheScreen();
});

test('a second profile becomes the active one', async () => {
  apiServer.tables.babies.push(baby);
  await fillNewProfile({ nickname: 'Pip' });

  await pressButton('Save profile');

  expect(await screen.findByText('Check Pip’s symptoms')).toBeOnTheScreen();
});

test('a retry after a failure sends the same id', async () => {
  await fillNewProfile();
  apiServer.dropRequests('POST');
  await pressButton('Save profile');
  await screen.findByText(/Check your connection/);
  apiServer.clearFaults();

  await pressButton('Save profile');

  await screen.findByText('Check Bean’s symptoms');
  const [firstRequest, secondRequest] = apiServer.listRequests('POST /babies');
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test.each([
  [{ nickname: '  ' }, 'Enter a nickname.'],
  [{ nickname: 'a'.repeat(31) }, 'Use at most 30 characters.'],
  [{ birthDate: '2999-01-01' }, 'The birth date can’t be in the future.'],
])('%j is refused', async (fields, message) => {
  await fillNewProfile(fields);

  await pressButton('Save profile');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a weight in grams is refused with the unit named', async () => {
  await fillNewProfile();
  await pressControl('radio', 'kg');
  await fillFields({ Kilograms: '3300' });

  await pressButton('Save profile');

  expect(await screen.findByText(/Enter the weight in kg/)).toBeOnTheScreen();
});

test('pounds typed as kilograms prompt a check before saving', async () => {
  await fillNewProfile();
  await pressControl('radio', 'kg');
  await fillFields({ Kilograms: '18' });

  await pressButton('Save profile');

  expect(await findHeading('Is that the right weight?')).toBeOnTheScreen();
  expect(apiServer.listRequests('POST')).toEqual([]);
});

test('switching the unit converts the typed weight', async () => {
  await fillNewProfile();
  await fillFields({ Pounds: '7', Ounces: '4' });

  await pressControl('radio', 'kg');

  expect(await screen.findByLabelText('Kilograms')).toHaveDisplayValue('3.289');
});

test('switching the unit and back keeps the typed kilograms', async () => {
  await fillNewProfile();
  await pressControl('radio', 'kg');
  await fillFields({ Kilograms: '3.3' });

  await pressControl('radio', 'lb and oz');
  await pressControl('radio', 'kg');

  expect(await screen.findByLabelText('Kilograms')).toHaveDisplayValue('3.3');
});

test('an edit sends only the changed fields', async () => {
  await openProfile({ timeZone: 'America/Denver' });

  await fillFields({ Nickname: 'Beanie' });
  await pressButton('Save profile');

  await screen.findByText('Check Beanie’s symptoms');
  expect(apiServer.listRequests('PATCH /babies')[0].body).toEqual({ nickname: 'Beanie' });
});

test('going back with unsaved input asks first', async () => {
  await fillNewProfile();

  await pressButton('Back');

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});

test('deleting a profile with unsaved input closes the form', async () => {
  await openProfile();
  await fillFields({ Nickname: 'Beanie' });

  await pressButton('Delete profile');
  await pressButton('Delete for good');

  expect(await screen.findByText('Add your baby')).toBeOnTheScreen();
});

test('the deletion dialog of a shared baby mentions the other caregivers', async () => {
  await openProfile({ isShared: true });

  await pressButton('Delete profile');

  expect(await screen.findByText(/The other caregivers also lose them/)).toBeOnTheScreen();
});

test('a member is not offered deletion', async () => {
  await openProfile({ isOwner: false, isShared: true });

  expect(screen.queryByText('Delete profile')).toBeNull();
});
