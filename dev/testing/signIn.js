import { fillFields, pressButton } from './interactions';

export const CREDENTIALS = { Email: 'alex@example.com', Password: 'correct-horse-battery' };

export const submitSignIn = async () => {
  await fillFields(CREDENTIALS);
  await pressButton('Sign in');
};
