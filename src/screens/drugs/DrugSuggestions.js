import { getErrorMessage } from '../../api/errors';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import DrugRow from '../../components/drugs/DrugRow';
import InexactMatchNotice from '../../components/drugs/InexactMatchNotice';
import ListRow from '../../components/ListRow';
import ListSkeleton from '../../components/ListSkeleton';
import Notice from '../../components/Notice';
import { useDrugSearchQuery } from '../../hooks/drugs';
import { useStableCallback } from '../../hooks/useStableCallback';
import { memoizeByValue } from '../../utils/memoizeByValue';

const MAX_SUGGESTION_COUNT = 6;

const SuggestionRow = memoizeByValue(function SuggestionRow({ drug, onSelect }) {
  return <DrugRow drug={drug} trailing={null} onPress={() => onSelect(drug)} />;
});

const SuggestionList = ({ text, onSelect }) => {
  const { data: drugs, error, refetch } = useDrugSearchQuery(text);
  const selectDrug = useStableCallback(onSelect);

  if (!drugs && !error) return <ListSkeleton rowCount={2} />;
  if (!drugs) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title="Search isn’t available"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', icon: 'refresh', onPress: refetch }}
      />
    );
  }
  return (
    <Card>
      {drugs.length === 0 && (
        <ListRow
          icon="text-search"
          tone="neutral"
          title="No medicine found"
          subtitle="Try the active ingredient, printed under “Drug Facts” or on the pharmacy label."
        />
      )}
      {drugs[0]?.isSuggestion && <InexactMatchNotice />}
      <DividedRows>
        {drugs.slice(0, MAX_SUGGESTION_COUNT).map((drug) => (
          <SuggestionRow key={drug.rxcui} drug={drug} onSelect={selectDrug} />
        ))}
      </DividedRows>
    </Card>
  );
};

/**
 * The drugs that match `text`, to put under a text field. `onSelect` receives a row of GET /drugs.
 * Blank text unmounts the list, so that a new search never starts with the previous matches.
 */
const DrugSuggestions = ({ text, onSelect }) =>
  text.trim() === '' ? null : <SuggestionList text={text} onSelect={onSelect} />;

export default DrugSuggestions;
