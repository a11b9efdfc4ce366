import { formatDrugName } from '../../utils/drugNames';
import AppIcon from '../AppIcon';
import Card from '../Card';
import DrugThumbnail from '../drugs/DrugThumbnail';
import ListRow from '../ListRow';

/** The drug of the current search. The whole card is the button named `actionLabel`. */
const SearchedDrugCard = ({ drug, details, actionLabel, onPress }) => {
  const name = formatDrugName(drug.name);
  return (
    <Card aria-label={`${actionLabel}: ${name}, ${details}`} onPress={() => onPress()}>
      <ListRow
        leading={<DrugThumbnail drug={drug} />}
        title={name}
        subtitle={details}
        trailing={<AppIcon name="pencil" />}
      />
    </Card>
  );
};

export default SearchedDrugCard;
