import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmDialog } from '../context/ConfirmDialogContext';

/** Asks before a screen with unsaved input closes. The form's `onSubmit` can close it freely. */
export const useDiscardChangesGuard = (form) => {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();

  usePreventRemove(form.dirty && !form.isSubmitting, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
};
