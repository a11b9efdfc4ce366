import { screen } from '@testing-library/react-native';

import {
  buildBaby,
  buildInvitation,
  INVITATION_CODE,
} from '../../../dev/api-server/fixtures/babies';
import { fillFields, pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';
import { submitSignIn } from '../../../dev/testing/signIn';
import { buildInvitationMessage } from '../../utils/invitations';

test('a pasted invitation message joins with its code', async () => {
  const message = buildInvitationMessage(buildBaby(), buildInvitation({ code: INVITATION_CODE }));
  await renderApp({ path: 'join', isSignedIn: true });

  await fillFields({ 'Invitation code': message });
  await pressButton('Join');

  expect(await screen.findByText('Check Bean’s symptoms')).toBeOnTheScreen();
  expect(apiServer.listRequests('POST /invitations')[0].body).toEqual({ code: INVITATION_CODE });
});

test('an invitation link keeps its code while a guest signs in', async () => {
  await renderApp({ path: `join?code=${INVITATION_CODE}` });

  await pressButton('Sign in');
  await submitSignIn();

  expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue(INVITATION_CODE);
});
