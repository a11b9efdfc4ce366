import { useState } from 'react';
import { object } from 'yup';

import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import FormIntro from '../../components/FormIntro';
import FormScreen from '../../components/FormScreen';
import ListRow from '../../components/ListRow';
import { useSession } from '../../context/SessionContext';
import { useSignInMutation, useSignUpMutation } from '../../hooks/accounts';
import { useApiForm } from '../../hooks/useApiForm';
import { useNextField } from '../../hooks/useNextField';
import {
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
} from '../../utils/accountValidation';

const SIGN_IN_MODE = {
  title: 'Sign in',
  illustration: 'lock',
  message: 'Welcome back. Your reminders and saved pages are waiting.',
  validationSchema: object({ email: emailSchema, password: currentPasswordSchema }),
  otherModeRow: {
    icon: 'account-plus',
    title: 'Create an account',
    subtitle: 'New here? It’s free.',
  },
};

const SIGN_UP_MODE = {
  title: 'Create account',
  illustration: 'baby',
  message: 'Get dose reminders, keep a health log, and share the care.',
  validationSchema: object({ email: emailSchema, password: newPasswordSchema }),
  otherModeRow: { icon: 'login', title: 'I have an account', subtitle: 'Sign in instead.' },
};

const SignInScreen = ({ navigation, route }) => {
  const { user: expiredUser } = useSession();
  const [isSignUp, setIsSignUp] = useState(false);
  const signInMutation = useSignInMutation();
  const signUpMutation = useSignUpMutation();
  const [passwordRef, emailProps] = useNextField();
  const mode = isSignUp ? SIGN_UP_MODE : SIGN_IN_MODE;
  const reason = isSignUp ? undefined : route.params?.reason;

  const form = useApiForm({
    initialValues: { email: expiredUser?.email ?? '', password: '' },
    validationSchema: mode.validationSchema,
    onSubmit: (values) => (isSignUp ? signUpMutation : signInMutation).mutateAsync(values),
  });

  const switchMode = () => {
    form.resetForm({ values: form.values });
    setIsSignUp(!isSignUp);
  };

  return (
    <FormScreen title={mode.title} form={form} submitLabel={mode.title}>
      <Card>
        <FormIntro illustration={mode.illustration} message={reason ?? mode.message} />
        <EmailField form={form} {...emailProps} />
        <PasswordField
          ref={passwordRef}
          form={form}
          name="password"
          label="Password"
          isNew={isSignUp}
        />
        {!isSignUp && (
          <AppButton
            variant="text"
            label="Forgot your password?"
            onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
          />
        )}
      </Card>
      <Card>
        <DividedRows>
          <ListRow {...mode.otherModeRow} tone="accent" onPress={switchMode} />
          <ListRow
            icon="shield-check"
            tone="success"
            title="What we store"
            subtitle="No ads and no tracking."
            onPress={() => navigation.navigate('Privacy')}
          />
        </DividedRows>
      </Card>
    </FormScreen>
  );
};

export default SignInScreen;
