import { screen, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  buildBaby,
  buildInvitation,
  buildMember,
  INVITATION_CODE,
} from '../../../dev/api-server/fixtures/babies';
import { buildUser } from '../../../dev/api-server/fixtures/users';
import { fillFields, findHeading, pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';
import { updateSessionUser } from '../../services/session';

const sam = buildMember({
  id: '00000000-0000-4000-8000-0000000000c2',
  displayName: 'Sam',
  isOwner: false,
  isCurrentUser: false,
});

const openCaregivers = async (overrides) => {
  apiServer.tables.babies.push(buildBaby(overrides));
  const app = await renderApp({ path: `caregivers/${buildBaby().id}`, isSignedIn: true });
  await findHeading('Who has access');
  return app;
};

test('the owner sends a code through the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});
  await openCaregivers();

  await pressButton('Invite a caregiver');
  await pressButton('Send invitation');

  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining(INVITATION_CODE) });
});

test('a toast appears inside the open sheet', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('no share target'));
  await openCaregivers();

  await pressButton('Invite a caregiver');
  await pressButton('Send invitation');

  const sheet = within(screen.getByLabelText('Your invitation is ready'));
  expect(await sheet.findByText('We couldn’t open sharing.')).toBeOnTheScreen();
});

test('the sheet closes when an expired session opens sign-in', async () => {
  const { services } = await openCaregivers();
  await pressButton('Invite a caregiver');
  const sheetHeading = await findHeading('Your invitation is ready');
  apiServer.refuseRequests({ status: 401, message: 'Please sign in again.' });

  services.push.emit({ type: 'revoked' });

  await waitFor(() => expect(sheetHeading).not.toBeOnTheScreen());
});

test('an owner without a name gets the code in the sheet that asked for the name', async () => {
  await openCaregivers();
  await updateSessionUser(buildUser({ displayName: '' }));
  await pressButton('Invite a caregiver');
  const sheetHeading = await findHeading('What should we call you?');

  await fillFields({ 'Your name': 'Alex' });
  await pressButton('Save name');

  await waitFor(() => expect(sheetHeading).toHaveTextContent('Your invitation is ready'));
});

test('a refused invitation shows the server’s message', async () => {
  await openCaregivers();
  apiServer.refuseRequests({ status: 400, message: 'Cancel one first.' }, 'POST');

  await pressButton('Invite a caregiver');

  expect(await screen.findByText('Cancel one first.')).toBeOnTheScreen();
});

test('the owner cancels an unused invitation', async () => {
  apiServer.tables.invitations.push(buildInvitation());
  await openCaregivers();

  await pressButton('Cancel invitation');
  await pressButton('Yes, cancel it');

  await waitFor(() => expect(screen.queryByText('Unused code')).not.toBeOnTheScreen());
});

test('the owner removes a member', async () => {
  apiServer.tables.members.push(sam);
  await openCaregivers({ isShared: true });

  await pressButton('Remove Sam');
  await pressButton('Remove caregiver');

  await waitFor(() => expect(screen.queryByText('Sam')).not.toBeOnTheScreen());
});

test('a member is offered neither invitation nor removal', async () => {
  apiServer.tables.members = [buildMember({ isOwner: false }), sam];

  await openCaregivers({ isOwner: false, isShared: true });

  expect(screen.queryAllByRole('button', { name: /^(Invite|Remove)/ })).toHaveLength(0);
});

test('leaving removes the baby from Home, also when the refetch fails', async () => {
  apiServer.tables.members = [buildMember({ isOwner: false })];
  await openCaregivers({ isOwner: false, isShared: true });
  apiServer.dropRequests('GET');

  await pressButton('Leave this profile');
  await pressButton('Yes, leave');

  expect(await screen.findByText('Add your baby')).toBeOnTheScreen();
});
