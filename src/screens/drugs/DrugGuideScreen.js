import { useCallback, useState } from 'react';

import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SegmentedChoice from '../../components/SegmentedChoice';
import { DRUG_COLLECTIONS } from '../../constants/drugCollections';
import DrugCollectionList from './DrugCollectionList';
import DrugSearchResults from './DrugSearchResults';

const DrugGuideScreen = ({ navigation }) => {
  const [searchText, setSearchText] = useState('');
  const [collection, setCollection] = useState('common');
  const isSearching = searchText.trim() !== '';

  const openDrug = useCallback(({ rxcui }) => navigation.navigate('Drug', { rxcui }), [navigation]);

  const browseAllDrugs = () => {
    setSearchText('');
    setCollection('all');
  };

  return (
    <Screen
      title="Drug guide"
      actions={
        <RoundButton
          icon="swap-horizontal"
          label="Check interactions"
          onPress={() => navigation.navigate('Interactions')}
        />
      }
      pinned={
        <>
          <SearchField
            label="Search medicines"
            placeholder="Search, like “Infants’ Tylenol”"
            value={searchText}
            onChangeText={setSearchText}
          />
          {!isSearching && (
            <SegmentedChoice
              background="surface"
              label="List"
              options={DRUG_COLLECTIONS}
              value={collection}
              onChange={setCollection}
            />
          )}
        </>
      }
    >
      {isSearching ? (
        <DrugSearchResults text={searchText} onSelect={openDrug} onBrowseAll={browseAllDrugs} />
      ) : (
        <DrugCollectionList key={collection} collection={collection} onSelect={openDrug} />
      )}
    </Screen>
  );
};

export default DrugGuideScreen;
