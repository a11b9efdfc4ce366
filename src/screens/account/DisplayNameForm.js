import { object } from 'yup';

import DisplayNameField from '../../components/account/DisplayNameField';
import FormSubmitButton from '../../components/FormSubmitButton';
import { useUpdateUserMutation } from '../../hooks/accounts';
import { useApiForm } from '../../hooks/useApiForm';
import { displayNameSchema } from '../../utils/accountValidation';

export const DISPLAY_NAME_TITLE = 'What should we call you?';

const validationSchema = object({ displayName: displayNameSchema });

const DisplayNameForm = ({ displayName = '', onSaved }) => {
  const updateUserMutation = useUpdateUserMutation();
  const form = useApiForm({
    initialValues: { displayName },
    validationSchema,
    onSubmit: async (values) => {
      await updateUserMutation.mutateAsync(values);
      await onSaved();
    },
  });

  return (
    <>
      <DisplayNameField autoFocus form={form} />
      <FormSubmitButton form={form} label="Save name" />
    </>
  );
};

export default DisplayNameForm;
