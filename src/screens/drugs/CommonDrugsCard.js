import { flattenPages } from '../../api/pagination';
import AppIcon from '../../components/AppIcon';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import DrugRow from '../../components/drugs/DrugRow';
import SectionHeader from '../../components/SectionHeader';
import { useDrugCollectionQuery } from '../../hooks/drugs';

/** One-tap shortcuts. The search field does the same job, so a failure shows nothing. */
const CommonDrugsCard = ({ listedRxcuis, onSelect }) => {
  const { data } = useDrugCollectionQuery('common');
  const drugs = data ? flattenPages(data).filter((drug) => !listedRxcuis.includes(drug.rxcui)) : [];
  if (drugs.length === 0) return null;
  return (
    <Card>
      <SectionHeader title="Common medicines" />
      <DividedRows>
        {drugs.map((drug) => (
          <DrugRow
            key={drug.rxcui}
            drug={drug}
            hasAgeBadge={false}
            trailing={<AppIcon name="plus" color="primary" />}
            onPress={() => onSelect(drug)}
          />
        ))}
      </DividedRows>
    </Card>
  );
};

export default CommonDrugsCard;
