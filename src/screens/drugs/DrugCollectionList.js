import AppText from '../../components/AppText';
import DrugCard from '../../components/drugs/DrugCard';
import PoisonControlCard from '../../components/drugs/PoisonControlCard';
import PagedList from '../../components/PagedList';
import QueryView from '../../components/QueryView';
import StatePanel from '../../components/StatePanel';
import { DRUG_COLLECTIONS } from '../../constants/drugCollections';
import { useDrugCollectionQuery } from '../../hooks/drugs';
import SavedItemsLink from '../saved/SavedItemsLink';

const DrugCollectionList = ({ collection, onSelect }) => {
  const query = useDrugCollectionQuery(collection);
  const { description } = DRUG_COLLECTIONS.find(({ value }) => value === collection);
  return (
    <QueryView
      query={query}
      errorFooter={
        <>
          <SavedItemsLink type="drug" />
          <PoisonControlCard />
        </>
      }
    >
      {() => (
        <PagedList
          query={query}
          keyExtractor={(drug) => drug.rxcui}
          renderItem={({ item }) => <DrugCard drug={item} onSelect={onSelect} />}
          ListHeaderComponent={<AppText variant="secondary">{description}</AppText>}
          ListEmptyComponent={
            <StatePanel
              illustration="medicine"
              title="Nothing in this list yet"
              message="Search for a medicine by its name."
            />
          }
        />
      )}
    </QueryView>
  );
};

export default DrugCollectionList;
