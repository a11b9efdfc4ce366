import AccountDeletionScreen from '../../screens/account/AccountDeletionScreen';
import AccountScreen from '../../screens/account/AccountScreen';
import CreditsScreen from '../../screens/account/CreditsScreen';
import NewPasswordScreen from '../../screens/account/NewPasswordScreen';
import PasswordResetScreen from '../../screens/account/PasswordResetScreen';
import PrivacyScreen from '../../screens/account/PrivacyScreen';
import SignInScreen from '../../screens/account/SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
  { name: 'PasswordReset', component: PasswordResetScreen, path: 'password-reset' },
  { name: 'Account', component: AccountScreen, path: 'account' },
  { name: 'NewPassword', component: NewPasswordScreen, path: 'account/password' },
  { name: 'AccountDeletion', component: AccountDeletionScreen, path: 'account/delete' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
  { name: 'Credits', component: CreditsScreen, path: 'about' },
];
