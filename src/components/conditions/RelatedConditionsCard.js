import Card from '../Card';
import CollapsedList from '../CollapsedList';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const COLLAPSED_ROW_COUNT = 4;

const RelatedConditionsCard = ({ conditions, onOpen }) => {
  if (conditions.length === 0) return null;

  const renderCondition = ({ id, title }) => (
    <ListRow
      key={id}
      icon="book-open-variant"
      tone="tertiary"
      title={title}
      onPress={() => onOpen(id)}
    />
  );

  return (
    <Card>
      <SectionHeader title="Related conditions" />
      <CollapsedList items={conditions} collapsedCount={COLLAPSED_ROW_COUNT}>
        {(visibleConditions) => <DividedRows>{visibleConditions.map(renderCondition)}</DividedRows>}
      </CollapsedList>
    </Card>
  );
};

export default RelatedConditionsCard;
