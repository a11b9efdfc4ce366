import {
  callApi,
  createAccount,
  createBaby,
  LONGEST_NICKNAME,
  signInAsNewUser,
  submitSignIn,
} from '../support/accounts';
import { captureRequestStates } from '../support/captureRequestStates';
import { captureScreen, HEIGHT_ABOVE_KEYBOARD, SMALL_PHONE_HEIGHT } from '../support/captureScreen';
import { fillFields, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addSecondCaregiver } from '../support/medications';

const MEMBER_NAME = 'Great-grandmother Josephine';

test('Caregivers as a member', async ({ page }) => {
  const owner = await createAccount(page);
  const baby = await createBaby(page, owner, { nickname: LONGEST_NICKNAME });
  const { code } = await callApi(page, 'POST', `/babies/${baby.id}/invitations`, owner);
  const { user } = await createAccount(page);
  await page.goto(`/join?code=${code}`);
  await captureScreen(page, 'babies/join-guest', {
    text: 'You’re invited',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Sign in');
  await submitSignIn(page, user.email);
  await fillFields(page, { 'Your name': MEMBER_NAME });
  await captureScreen(page, 'babies/join', { height: SMALL_PHONE_HEIGHT });

  await fillFields(page, { 'Invitation code': 'AAAAA-AAAAA' });
  await tapButton(page, 'Join');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'babies/join-refused', { height: SMALL_PHONE_HEIGHT });

  await fillFields(page, { 'Invitation code': code });
  await tapButton(page, 'Join');
  await captureScreen(page, 'babies/home-long-nickname', {
    text: 'You now share',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, /^Maximiliana/);
  await tapButton(page, 'Caregivers');
  await expect(page.getByText('You now share')).toBeHidden();
  await captureScreen(page, 'babies/caregivers-member', {
    text: 'Who has access',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Leave this profile');
  await captureScreen(page, 'babies/leave-dialog', {
    text: 'Yes, leave',
    height: SMALL_PHONE_HEIGHT,
  });
});

test('Caregivers as the owner', async ({ page }) => {
  const owner = await signInAsNewUser(page);
  const baby = await createBaby(page, owner, { nickname: LONGEST_NICKNAME });
  const { token } = await addSecondCaregiver(page, owner, baby);
  await callApi(page, 'PATCH', '/me', { token, data: { displayName: MEMBER_NAME } });
  await page.goto(`/caregivers/${baby.id}`);
  await tapButton(page, 'Invite a caregiver');
  await fillFields(page, { 'Your name': 'Alex' });
  await captureScreen(page, 'babies/display-name', { height: HEIGHT_ABOVE_KEYBOARD });

  await tapButton(page, 'Save name');
  await captureScreen(page, 'babies/invitation', {
    text: 'Send invitation',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Close');
  await captureScreen(page, 'babies/caregivers-owner', { text: 'Unused code' });

  await tapButton(page, 'Cancel invitation');
  await captureScreen(page, 'babies/invitation-dialog', { height: SMALL_PHONE_HEIGHT });

  await tapButton(page, 'Keep it');
  await tapButton(page, `Remove ${MEMBER_NAME}`);
  await captureScreen(page, 'babies/removal-dialog', {
    text: 'Remove caregiver',
    height: SMALL_PHONE_HEIGHT,
  });
});

test('Caregivers without a response, and for a removed baby', async ({ page }) => {
  const account = await signInAsNewUser(page);
  const baby = await createBaby(page, account);
  await captureRequestStates(page, 'babies/caregivers', {
    apiPath: `/babies/${baby.id}/members`,
    openScreen: () => page.goto(`/caregivers/${baby.id}`),
  });

  await callApi(page, 'DELETE', `/babies/${baby.id}`, account);
  await captureScreen(page, 'babies/removed', { text: 'no longer shared with you' });
});
