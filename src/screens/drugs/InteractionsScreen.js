import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import AppButton from '../../components/AppButton';
import InteractionListCard from '../../components/drugs/InteractionListCard';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SearchField from '../../components/SearchField';
import StatePanel from '../../components/StatePanel';
import { MIN_INTERACTION_DRUG_COUNT } from '../../constants/interactions';
import { useInteractionList } from '../../hooks/useInteractionList';
import CommonDrugsCard from './CommonDrugsCard';
import DrugSuggestions from './DrugSuggestions';
import InteractionCheck from './InteractionCheck';

// How much of the list stays visible above the results.
const VISIBLE_LIST_HEIGHT = 190;

const InteractionsScreen = ({ navigation, route }) => {
  const linkedRxcui = route.params?.rxcui;
  const { entries, addDrug, addDrugsByRxcui, removeDrug, clearList } = useInteractionList();
  const [searchText, setSearchText] = useState('');
  // Any change replaces `entries`, so a result is never shown for another list.
  const [checkedEntries, setCheckedEntries] = useState(null);
  const scrollViewRef = useRef(null);
  const isSearching = searchText.trim() !== '';
  const listedRxcuis = entries.map((entry) => entry.rxcui);

  useEffect(() => {
    if (!linkedRxcui) return;
    addDrugsByRxcui([linkedRxcui]);
    navigation.setParams({ rxcui: undefined });
  }, [linkedRxcui, addDrugsByRxcui, navigation]);

  const selectSuggestion = (drug) => {
    setSearchText('');
    addDrug(drug);
  };

  const checkList = () => {
    Keyboard.dismiss();
    setCheckedEntries(entries);
  };

  const scrollToResults = ({ nativeEvent }) =>
    scrollViewRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - VISIBLE_LIST_HEIGHT) });

  return (
    <Screen
      title="Interactions"
      pinned={
        <SearchField label="Add a medicine" value={searchText} onChangeText={setSearchText} />
      }
      footer={
        !isSearching && (
          <AppButton
            label="Check"
            isDisabled={entries.length < MIN_INTERACTION_DRUG_COUNT}
            onPress={checkList}
          />
        )
      }
    >
      {isSearching ? (
        <ScreenScrollView key="suggestions">
          <DrugSuggestions text={searchText} onSelect={selectSuggestion} />
        </ScreenScrollView>
      ) : (
        <ScreenScrollView ref={scrollViewRef}>
          {entries.length > 0 ? (
            <InteractionListCard entries={entries} onRemove={removeDrug} onClear={clearList} />
          ) : (
            <StatePanel
              illustration="medicine"
              title="Can these be given together?"
              message="Add two or more medicines. Include vitamins and anything bought without a prescription."
            />
          )}
          {checkedEntries === entries ? (
            <InteractionCheck entries={entries} onLayout={scrollToResults} />
          ) : (
            <CommonDrugsCard listedRxcuis={listedRxcuis} onSelect={addDrug} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default InteractionsScreen;
