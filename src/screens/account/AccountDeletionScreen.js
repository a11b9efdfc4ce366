import { object } from 'yup';

import PasswordField from '../../components/account/PasswordField';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import FormScreen from '../../components/FormScreen';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useConfirmDialog } from '../../context/ConfirmDialogContext';
import { useDeleteAccountMutation } from '../../hooks/accounts';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { useApiForm } from '../../hooks/useApiForm';
import { useUnsentCounts } from '../../hooks/useUnsentCounts';
import { openTab } from '../../navigation/openTab';
import { showToast } from '../../services/toast';
import { getAccountDeletionDialog } from '../../utils/accountDialogs';
import { currentPasswordSchema } from '../../utils/accountValidation';
import { formatList } from '../../utils/text';

const validationSchema = object({ password: currentPasswordSchema });

const AccountDeletionScreen = ({ navigation }) => {
  const { babies } = useActiveBaby();
  const unsentCounts = useUnsentCounts();
  const requestConfirmation = useConfirmDialog();
  const deleteAccountMutation = useDeleteAccountMutation();
  const joinedNicknames = babies.filter((baby) => !baby.isOwner).map((baby) => baby.nickname);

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

  return (
    <FormScreen
      title="Delete account"
      form={form}
      submitLabel="Delete my account"
      submitVariant="danger"
    >
      <Card>
        <SectionHeader title="What happens" />
        <DividedRows>
          <ListRow
            icon="baby-face-outline"
            tone="danger"
            title="Baby profiles you created"
            subtitle="Deleted for everyone, with their medications, photos, doses, reminders and health log."
          />
          {joinedNicknames.length > 0 && (
            <ListRow
              icon="account-multiple"
              tone="danger"
              title="Profiles shared with you"
              subtitle={`What you recorded for ${formatList(joinedNicknames)} stays, without your name.`}
            />
          )}
          <ListRow
            icon="package-variant-closed"
            tone="danger"
            title="Orders"
            subtitle="Orders that haven’t shipped are cancelled and refunded. Your order history is deleted."
          />
          <ListRow
            icon="account"
            tone="danger"
            title="Everything else"
            subtitle="Your email, name and saved pages are deleted."
          />
        </DividedRows>
      </Card>
      <Card>
        <PasswordField form={form} name="password" label="Password" hint="So we know it’s you." />
      </Card>
    </FormScreen>
  );
};

export default AccountDeletionScreen;
