import { object, string } from 'yup';

import PasswordField from '../../components/account/PasswordField';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import SectionHeader from '../../components/SectionHeader';
import { useRequestResetCodeMutation, useResetPasswordMutation } from '../../hooks/accounts';
import { useApiForm } from '../../hooks/useApiForm';
import { useNextField } from '../../hooks/useNextField';
import { showErrorToast, showToast } from '../../services/toast';
import { newPasswordSchema } from '../../utils/accountValidation';

const CODE_MESSAGE = 'Enter the 8 digits from the email.';

const validationSchema = object({
  code: string()
    .required(CODE_MESSAGE)
    .matches(/^(\W*\d){8}\W*$/, CODE_MESSAGE),
  newPassword: newPasswordSchema,
});

const ResetCodeForm = ({ email, onChangeEmail }) => {
  const resetPasswordMutation = useResetPasswordMutation();
  const requestCodeMutation = useRequestResetCodeMutation();
  const [passwordRef, codeProps] = useNextField();
  const form = useApiForm({
    initialValues: { code: '', newPassword: '' },
    validationSchema,
    onSubmit: (values) => resetPasswordMutation.mutateAsync({ email, ...values }),
  });

  const requestNewCode = () =>
    requestCodeMutation.mutate(
      { email },
      { onSuccess: () => showToast('Check your email for the new code.'), onError: showErrorToast },
    );

  return (
    <FormScreen
      overline="Step 2 of 2"
      title="Check your email"
      form={form}
      submitLabel="Save and sign in"
    >
      <Card>
        <Notice
          icon="email-outline"
          message={`If ${email} has an account, look there for your code. It works for 15 minutes.`}
        />
        <FormTextField
          form={form}
          name="code"
          label="Code"
          placeholder="8 digits"
          autoComplete="one-time-code"
          inputMode="numeric"
          {...codeProps}
        />
        <PasswordField
          isNew
          ref={passwordRef}
          form={form}
          name="newPassword"
          label="New password"
        />
      </Card>
      <Card>
        <SectionHeader title="No email?" />
        <AppText variant="secondary">
          Give it a minute, and look in your spam folder. Only the newest code works.
        </AppText>
        <ButtonRow>
          <AppButton
            variant="tonal"
            label="Send a new code"
            isLoading={requestCodeMutation.isPending}
            onPress={requestNewCode}
          />
          <AppButton variant="outlined" label="Change email" onPress={onChangeEmail} />
        </ButtonRow>
      </Card>
    </FormScreen>
  );
};

export default ResetCodeForm;
