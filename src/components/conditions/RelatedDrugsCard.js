import { formatDrugName } from '../../utils/drugNames';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const RelatedDrugsCard = ({ drugs, onOpen }) =>
  drugs.length > 0 && (
    <Card>
      <SectionHeader title="Related medicines" />
      <AppText variant="secondary">Ask the doctor before you give a new medicine.</AppText>
      <DividedRows>
        {drugs.map(({ rxcui, name, category }) => (
          <ListRow
            key={rxcui}
            icon="pill"
            title={formatDrugName(name)}
            subtitle={category}
            onPress={() => onOpen(rxcui)}
          />
        ))}
      </DividedRows>
    </Card>
  );

export default RelatedDrugsCard;
