import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SignInGate from '../../components/SignInGate';
import { SAVE_SIGN_IN_REASON, SAVED_TYPES } from '../../constants/savedTypes';
import { useSavedItemsQuery } from '../../hooks/savedItems';
import SavedItemList from './SavedItemList';

/** Opens on `route.params.type`, or else on the type of the newest item. */
const SavedScreen = ({ route }) => {
  const query = useSavedItemsQuery();
  const requestedType = Object.keys(SAVED_TYPES).find((type) => type === route.params?.type);
  return (
    <Screen title="Saved">
      <SignInGate illustration="bookmark" title="Keep what helps" message={SAVE_SIGN_IN_REASON}>
        <QueryView query={query} staleDetail="Saved pages still open.">
          {(items) => (
            <SavedItemList
              key={requestedType}
              items={items}
              initialType={requestedType ?? items[0]?.type ?? 'condition'}
              onRefresh={query.refetch}
            />
          )}
        </QueryView>
      </SignInGate>
    </Screen>
  );
};

export default SavedScreen;
