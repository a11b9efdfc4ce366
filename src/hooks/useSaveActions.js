import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { SAVE_SIGN_IN_REASON } from '../constants/savedTypes';
import { useSession } from '../context/SessionContext';
import { showToast } from '../services/toast';
import { formatSavedTitle } from '../utils/savedItems';
import { useSavedChangeMutation } from './savedItems';

/** Returns `saveItem` and `removeItem`, which take `{ type, refId, title, isAvailable }`. */
export const useSaveActions = () => {
  const navigation = useNavigation();
  const { requireSignIn } = useSession();
  const { mutate } = useSavedChangeMutation();

  return useMemo(() => {
    const showConfirmation = ({ item: { type } }) =>
      showToast('Added to Saved.', {
        label: 'View',
        onPress: () => navigation.navigate('Saved', { type }),
      });

    const saveItem = (item) =>
      requireSignIn({
        reason: SAVE_SIGN_IN_REASON,
        action: () => mutate({ item, isSaved: true }, { onSuccess: showConfirmation }),
      });

    const removeItem = (item) => {
      mutate({ item, isSaved: false });
      const undoAction = { label: 'Undo', onPress: () => mutate({ item, isSaved: true }) };
      // A target that an editor has deleted cannot be saved again.
      showToast(`Removed “${formatSavedTitle(item)}”`, item.isAvailable ? undoAction : undefined);
    };

    return { saveItem, removeItem };
  }, [mutate, navigation, requireSignIn]);
};
