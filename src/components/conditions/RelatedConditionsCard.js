import { useState } from 'react';

import AppButton from '../AppButton';
import Card from '../Card';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const COLLAPSED_ROW_COUNT = 4;

const RelatedConditionsCard = ({ conditions, onOpen }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  if (conditions.length === 0) return null;
  const visibleConditions = isExpanded ? conditions : conditions.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card>
      <SectionHeader title="Related conditions" />
      <DividedRows>
        {visibleConditions.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="book-open-variant"
            tone="accent"
            title={title}
            onPress={() => onOpen(id)}
          />
        ))}
      </DividedRows>
      {visibleConditions.length < conditions.length && (
        <AppButton
          variant="tonal"
          label={`Show all ${conditions.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
};

export default RelatedConditionsCard;
