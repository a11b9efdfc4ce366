import { useSavedItemsQuery } from '../../hooks/savedItems';
import { useSaveActions } from '../../hooks/useSaveActions';
import { findSavedItem } from '../../utils/savedItems';
import RoundButton from '../RoundButton';

/** `type` is a key of SAVED_TYPES, and `refId` is the id of the condition, drug, place or article. */
const SaveButton = ({ type, refId, title }) => {
  const { data: savedItems = [] } = useSavedItemsQuery();
  const { saveItem, removeItem } = useSaveActions();
  const item = { type, refId, title, isAvailable: true };

  return findSavedItem(savedItems, item) ? (
    <RoundButton
      icon="bookmark"
      color="accent"
      label={`Remove ${title} from Saved`}
      onPress={() => removeItem(item)}
    />
  ) : (
    <RoundButton icon="bookmark-outline" label={`Save ${title}`} onPress={() => saveItem(item)} />
  );
};

export default SaveButton;
