import { useNavigation } from '@react-navigation/native';
import { object, string } from 'yup';

import DisplayNameField from '../../components/account/DisplayNameField';
import Card from '../../components/Card';
import FormIntro from '../../components/FormIntro';
import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import { useUpdateUserMutation } from '../../hooks/accounts';
import { useAcceptInvitationMutation } from '../../hooks/caregivers';
import { useRequestReminderPermissionMutation } from '../../hooks/reminderPermissions';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { useApiForm } from '../../hooks/useApiForm';
import { useNextField } from '../../hooks/useNextField';
import { showToast } from '../../services/toast';
import { displayNameSchema } from '../../utils/accountValidation';
import { extractInvitationCode } from '../../utils/invitations';

const validationSchema = object({
  code: string().trim().required('Enter the code you were sent.'),
  displayName: displayNameSchema,
});

const JoinBabyForm = ({ initialCode, displayName }) => {
  const navigation = useNavigation();
  const { setActiveBabyId } = useActiveBaby();
  const updateUserMutation = useUpdateUserMutation();
  const acceptMutation = useAcceptInvitationMutation();
  const requestPermissionMutation = useRequestReminderPermissionMutation();
  const [displayNameRef, codeProps] = useNextField();

  const form = useApiForm({
    initialValues: { code: initialCode, displayName },
    validationSchema,
    onSubmit: async (values) => {
      if (values.displayName !== displayName) await updateUserMutation.mutateAsync(values);
      const baby = await acceptMutation.mutateAsync(extractInvitationCode(values.code));
      setActiveBabyId(baby.id);
      showToast(`You now share ${baby.nickname}’s care.`);
      if (navigation.isFocused()) navigation.goBack();
      // A member gets reminders without ever saving a medication, which is when owners are asked.
      requestPermissionMutation.mutate();
    },
  });

  return (
    <FormScreen title="Join with a code" form={form} submitLabel="Join">
      <Card>
        <FormIntro
          illustration="baby"
          message="Share a baby’s reminders, and see who gave each dose."
        />
        <FormTextField
          form={form}
          name="code"
          label="Invitation code"
          hint="Type the code, or paste the whole message."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...codeProps}
        />
        <DisplayNameField ref={displayNameRef} form={form} />
      </Card>
    </FormScreen>
  );
};

export default JoinBabyForm;
