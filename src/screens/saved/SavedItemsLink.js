import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { SAVED_TYPES } from '../../constants/savedTypes';
import { useSavedItemsQuery } from '../../hooks/savedItems';

/** The offline fallback of a search. Renders nothing unless an item of `type` is saved. */
const SavedItemsLink = ({ type }) => {
  const navigation = useNavigation();
  const { data: items = [] } = useSavedItemsQuery();
  const { label, icon, tone } = SAVED_TYPES[type];
  if (!items.some((item) => item.type === type && item.isAvailable)) return null;

  return (
    <Card>
      <ListRow
        icon={icon}
        tone={tone}
        title={`Your saved ${label.toLowerCase()}`}
        subtitle="Available offline"
        onPress={() => navigation.navigate('Saved', { type })}
      />
    </Card>
  );
};

export default SavedItemsLink;
