import { object } from 'yup';

import DeletionEffectsCard from '../../components/account/DeletionEffectsCard';
import PasswordField from '../../components/account/PasswordField';
import Card from '../../components/Card';
import FormSubmitButton from '../../components/FormSubmitButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useConfirmDialog } from '../../context/ConfirmDialogContext';
import { useSession } from '../../context/SessionContext';
import { useDeleteAccountMutation } from '../../hooks/accounts';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { useApiForm } from '../../hooks/useApiForm';
import { useUnsentCounts } from '../../hooks/useUnsentCounts';
import { openTab } from '../../navigation/openTab';
import { showToast } from '../../services/toast';
import { getAccountDeletionDialog } from '../../utils/accountDialogs';
import { currentPasswordSchema } from '../../utils/accountValidation';
import GuestScreen from './GuestScreen';

const validationSchema = object({ password: currentPasswordSchema });

const AccountDeletionScreen = ({ navigation }) => {
  const { user } = useSession();
  const { babies } = useActiveBaby();
  const unsentCounts = useUnsentCounts();
  const requestConfirmation = useConfirmDialog();
  const deleteAccountMutation = useDeleteAccountMutation();

  const form = useApiForm({
    initialValues: { password: '' },
    validationSchema,
    onSubmit: async (values) => {
      const dialog = getAccountDeletionDialog({ babies, unsentCounts });
      if (!(await requestConfirmation(dialog))) return;
      await deleteAccountMutation.mutateAsync(values);
      showToast('Your account is deleted.');
      openTab(navigation, 'Home');
    },
  });

  // A deletion also ends the session, just before this screen closes.
  if (!user && deleteAccountMutation.isIdle) {
    return (
      <GuestScreen
        screenTitle="Delete account"
        title="You’re signed out"
        message="Sign in to delete your account."
      />
    );
  }
  return (
    <Screen
      title="Delete account"
      footer={
        <FormSubmitButton
          form={form}
          variant="danger"
          label="Delete my account"
          // The form is already submitting while the dialog is open.
          isLoading={deleteAccountMutation.isPending}
        />
      }
    >
      <ScreenScrollView>
        <DeletionEffectsCard babies={babies} />
        <Card>
          <PasswordField form={form} name="password" label="Password" hint="So we know it’s you." />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
};

export default AccountDeletionScreen;
