import { useState } from 'react';
import { object } from 'yup';

import EmailField from '../../components/account/EmailField';
import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import FormIntro from '../../components/FormIntro';
import FormScreen from '../../components/FormScreen';
import { useRequestResetCodeMutation } from '../../hooks/accounts';
import { useApiForm } from '../../hooks/useApiForm';
import { emailSchema } from '../../utils/accountValidation';
import ResetCodeForm from './ResetCodeForm';

const validationSchema = object({ email: emailSchema });

const PasswordResetScreen = ({ route }) => {
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  const requestCodeMutation = useRequestResetCodeMutation();
  const form = useApiForm({
    initialValues: { email: route.params?.email ?? '' },
    validationSchema,
    onSubmit: async (values) => {
      await requestCodeMutation.mutateAsync(values);
      setIsCodeRequested(true);
    },
  });

  // The app can be terminated while the email is being read, and a new request revokes that code.
  const skipRequest = async () => {
    const errors = await form.setFieldTouched('email');
    if (!errors.email) setIsCodeRequested(true);
  };

  if (isCodeRequested) {
    return (
      <ResetCodeForm
        email={form.values.email.trim()}
        onChangeEmail={() => setIsCodeRequested(false)}
      />
    );
  }
  return (
    <FormScreen
      overline="Step 1 of 2"
      title="Reset your password"
      form={form}
      submitLabel="Email me a code"
    >
      <Card>
        <FormIntro illustration="lock" message="We’ll email you a code to set a new one." />
        <EmailField form={form} enterKeyHint="send" onSubmitEditing={form.submitForm} />
        <AppButton variant="text" label="I already have a code" onPress={skipRequest} />
      </Card>
    </FormScreen>
  );
};

export default PasswordResetScreen;
