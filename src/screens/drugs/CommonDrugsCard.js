import { flattenPages } from '../../api/pagination';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import SectionHeader from '../../components/SectionHeader';
import { useDrugCollectionQuery } from '../../hooks/drugs';
import { formatDrugName } from '../../utils/drugNames';

/** One-tap shortcuts. The search field does the same job, so a failure shows nothing. */
const CommonDrugsCard = ({ listedRxcuis, onSelect }) => {
  const { data } = useDrugCollectionQuery('common');
  const drugs = data ? flattenPages(data).filter((drug) => !listedRxcuis.includes(drug.rxcui)) : [];
  if (drugs.length === 0) return null;
  return (
    <Card>
      <SectionHeader title="Common medicines" />
      <ChipGroup>
        {drugs.map((drug) => (
          <Chip
            key={drug.rxcui}
            label={formatDrugName(drug.name)}
            accessibilityLabel={`Add ${drug.name}`}
            onPress={() => onSelect(drug)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
};

export default CommonDrugsCard;
