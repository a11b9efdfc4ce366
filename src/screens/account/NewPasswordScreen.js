import { object } from 'yup';

import PasswordField from '../../components/account/PasswordField';
import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import FormIntro from '../../components/FormIntro';
import FormScreen from '../../components/FormScreen';
import { useSession } from '../../context/SessionContext';
import { useReplacePasswordMutation } from '../../hooks/accounts';
import { useApiForm } from '../../hooks/useApiForm';
import { useNextField } from '../../hooks/useNextField';
import { showToast } from '../../services/toast';
import { currentPasswordSchema, newPasswordSchema } from '../../utils/accountValidation';
import GuestScreen from './GuestScreen';

const validationSchema = object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

const NewPasswordScreen = ({ navigation }) => {
  const { user } = useSession();
  const replacePasswordMutation = useReplacePasswordMutation();
  const [newPasswordRef, currentPasswordProps] = useNextField();
  const form = useApiForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validationSchema,
    onSubmit: async (values) => {
      await replacePasswordMutation.mutateAsync(values);
      showToast('Your password is changed.');
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  if (!user) {
    return (
      <GuestScreen
        screenTitle="Change password"
        title="You’re signed out"
        message="Sign in to change your password."
      />
    );
  }
  return (
    <FormScreen title="Change password" form={form} submitLabel="Save password">
      <Card>
        <FormIntro illustration="lock" message="This signs you out on every other phone." />
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          {...currentPasswordProps}
        />
        <PasswordField
          isNew
          ref={newPasswordRef}
          form={form}
          name="newPassword"
          label="New password"
        />
        <AppButton
          variant="text"
          label="Forgot your password?"
          onPress={() => navigation.replace('PasswordReset', { email: user.email })}
        />
      </Card>
    </FormScreen>
  );
};

export default NewPasswordScreen;
