import { object } from 'yup';

import DisplayNameField from '../../components/account/DisplayNameField';
import BottomSheet from '../../components/BottomSheet';
import FormSubmitButton from '../../components/FormSubmitButton';
import { useUpdateUserMutation } from '../../hooks/accounts';
import { useApiForm } from '../../hooks/useApiForm';
import { displayNameSchema } from '../../utils/accountValidation';

const validationSchema = object({ displayName: displayNameSchema });

const DisplayNameSheet = ({ displayName = '', onSaved, onDismiss }) => {
  const updateUserMutation = useUpdateUserMutation();
  const form = useApiForm({
    initialValues: { displayName },
    validationSchema,
    onSubmit: async (values) => {
      await updateUserMutation.mutateAsync(values);
      onDismiss();
      onSaved?.();
    },
  });

  return (
    <BottomSheet title="What should we call you?" onDismiss={onDismiss}>
      <DisplayNameField autoFocus form={form} />
      <FormSubmitButton form={form} label="Save name" />
    </BottomSheet>
  );
};

export default DisplayNameSheet;
