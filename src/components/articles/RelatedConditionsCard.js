import Card from '../Card';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const RelatedConditionsCard = ({ conditions, onOpen }) =>
  conditions.length > 0 && (
    <Card>
      <SectionHeader title="Related conditions" />
      <DividedRows>
        {conditions.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="book-open-variant"
            tone="accent"
            title={title}
            onPress={() => onOpen(id)}
          />
        ))}
      </DividedRows>
    </Card>
  );

export default RelatedConditionsCard;
