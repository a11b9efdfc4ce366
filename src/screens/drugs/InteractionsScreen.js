import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import AppButton from '../../components/AppButton';
import InteractionListCard from '../../components/drugs/InteractionListCard';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SearchField from '../../components/SearchField';
import StatePanel from '../../components/StatePanel';
import { MIN_INTERACTION_DRUG_COUNT } from '../../constants/interactions';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { useInteractionList } from '../../hooks/useInteractionList';
import { formatCount, joinDetails } from '../../utils/text';
import BabyMedicinesCard from './BabyMedicinesCard';
import CommonDrugsCard from './CommonDrugsCard';
import DrugSuggestions from './DrugSuggestions';
import InteractionCheck from './InteractionCheck';

// Results that start further down than this are scrolled to the top.
const MAX_RESULTS_OFFSET = 260;

const InteractionsScreen = ({ navigation, route }) => {
  const linkedRxcui = route.params?.rxcui;
  const { entries, addDrug, addDrugByRxcui, removeDrug, clearList } = useInteractionList();
  const { activeBaby } = useActiveBaby();
  const [searchText, setSearchText] = useState('');
  // Any change replaces `entries`, so a result is never shown for another list.
  const [checkedEntries, setCheckedEntries] = useState(null);
  const scrollViewRef = useRef(null);
  const isSearching = searchText.trim() !== '';
  const isChecked = checkedEntries === entries;
  const listedRxcuis = entries.map((entry) => entry.rxcui);

  useEffect(() => {
    if (!linkedRxcui) return;
    addDrugByRxcui(linkedRxcui);
    navigation.setParams({ rxcui: undefined });
  }, [linkedRxcui, addDrugByRxcui, navigation]);

  const selectSuggestion = (drug) => {
    setSearchText('');
    addDrug(drug);
  };

  const selectMedication = ({ rxcui, displayName }) =>
    rxcui ? addDrugByRxcui(rxcui) : setSearchText(displayName);

  const checkList = () => {
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    setCheckedEntries(entries);
  };

  const scrollToResults = ({ nativeEvent: { layout } }) => {
    if (layout.y > MAX_RESULTS_OFFSET) scrollViewRef.current?.scrollTo({ y: layout.y });
  };

  return (
    <Screen
      title="Interactions"
      pinned={
        <SearchField label="Add a medicine" value={searchText} onChangeText={setSearchText} />
      }
      footer={
        !isSearching &&
        !isChecked && (
          <AppButton
            label={joinDetails(
              'Check',
              entries.length > 0 && formatCount(entries.length, 'medicine'),
            )}
            accessibilityLabel="Check"
            isDisabled={entries.length < MIN_INTERACTION_DRUG_COUNT}
            onPress={checkList}
          />
        )
      }
    >
      {isSearching ? (
        <ScreenScrollView key="suggestions" keyboardDismissMode="on-drag">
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
          {isChecked ? (
            <InteractionCheck entries={entries} onLayout={scrollToResults} />
          ) : (
            <>
              {activeBaby && (
                <BabyMedicinesCard
                  baby={activeBaby}
                  listedRxcuis={listedRxcuis}
                  onSelect={selectMedication}
                />
              )}
              <CommonDrugsCard listedRxcuis={listedRxcuis} onSelect={addDrug} />
            </>
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default InteractionsScreen;
