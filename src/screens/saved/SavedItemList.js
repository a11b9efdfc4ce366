import { useState } from 'react';
import { SwipeListView } from 'react-native-swipe-list-view';

import AppText from '../../components/AppText';
import RemovalBackdrop from '../../components/saved/RemovalBackdrop';
import SavedTypeSegments from '../../components/saved/SavedTypeSegments';
import { useSaveActions } from '../../hooks/useSaveActions';
import { useScreenScrollProps } from '../../hooks/useScreenScrollProps';
import { getTargetKey, listItemsOfType } from '../../utils/savedItems';
import NoSavedItemsPanel from './NoSavedItemsPanel';
import SavedItemRow from './SavedItemRow';

// The library's default of 2 dp treats a tap with slight movement as a swipe.
const MIN_SWIPE_DISTANCE = 10;
const REMOVAL_SWIPE_DISTANCE = 100;

const SavedItemList = ({ items, initialType, onRefresh }) => {
  const [type, setType] = useState(initialType);
  const [swipedKey, setSwipedKey] = useState(null);
  const { removeItem } = useSaveActions();
  const scrollProps = useScreenScrollProps(onRefresh);
  const visibleItems = listItemsOfType(items, type);

  const finishSwipe = (key, { gestureState }) => {
    const swipedItem = visibleItems.find((item) => getTargetKey(item) === key);
    if (swipedItem && key === swipedKey && gestureState.dx <= -REMOVAL_SWIPE_DISTANCE) {
      removeItem(swipedItem);
    }
  };

  return (
    <SwipeListView
      {...scrollProps}
      data={visibleItems}
      keyExtractor={getTargetKey}
      renderItem={({ item }) => (
        <SavedItemRow
          item={item}
          isSwiped={getTargetKey(item) === swipedKey}
          onRemove={removeItem}
        />
      )}
      renderHiddenItem={({ item }) => (
        <RemovalBackdrop isVisible={getTargetKey(item) === swipedKey} />
      )}
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={MIN_SWIPE_DISTANCE}
      disableHiddenLayoutCalculation
      disableRightSwipe
      swipeGestureBegan={setSwipedKey}
      swipeGestureEnded={finishSwipe}
      onRowDidClose={(key) =>
        setSwipedKey((currentKey) => (currentKey === key ? null : currentKey))
      }
      ListHeaderComponent={<SavedTypeSegments items={items} value={type} onChange={setType} />}
      ListEmptyComponent={<NoSavedItemsPanel type={type} />}
      ListFooterComponent={
        visibleItems.length > 0 ? (
          <AppText variant="secondary" align="center">
            Swipe left to remove one.
          </AppText>
        ) : null
      }
    />
  );
};

export default SavedItemList;
