import DrugCard from '../../components/drugs/DrugCard';
import InexactMatchNotice from '../../components/drugs/InexactMatchNotice';
import PoisonControlCard from '../../components/drugs/PoisonControlCard';
import QueryView from '../../components/QueryView';
import ScreenList from '../../components/ScreenList';
import StatePanel from '../../components/StatePanel';
import { useDrugSearchQuery } from '../../hooks/drugs';

const DrugSearchResults = ({ text, onSelect, onBrowseAll }) => {
  const query = useDrugSearchQuery(text);
  return (
    <QueryView query={query} errorFooter={<PoisonControlCard />}>
      {(drugs) => (
        <ScreenList
          data={drugs}
          keyExtractor={(drug) => drug.rxcui}
          renderItem={({ item }) => <DrugCard drug={item} onSelect={onSelect} />}
          ListHeaderComponent={drugs[0]?.isSuggestion ? InexactMatchNotice : null}
          ListEmptyComponent={
            <StatePanel
              illustration="search"
              title="No medicine found"
              message="Try the active ingredient, printed under “Drug Facts” or on the pharmacy label."
              action={{ label: 'Browse A to Z', onPress: onBrowseAll }}
            />
          }
        />
      )}
    </QueryView>
  );
};

export default DrugSearchResults;
