import { useState } from 'react';
import { object } from 'yup';

import EmailField from '../../components/account/EmailField';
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
        <FormIntro
          illustration="lock"
          message="We’ll email you a code, so you can choose a new password."
        />
        <EmailField form={form} enterKeyHint="send" onSubmitEditing={form.submitForm} />
      </Card>
    </FormScreen>
  );
};

export default PasswordResetScreen;
