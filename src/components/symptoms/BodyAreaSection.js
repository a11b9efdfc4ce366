import { useState } from 'react';

import { formatCount, joinDetails } from '../../utils/text';
import AppIcon from '../AppIcon';
import ListRow from '../ListRow';
import SymptomChecklist from './SymptomChecklist';

const BodyAreaSection = ({ area, symptoms, ageBand, isSelected, onChange }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedCount = symptoms.filter(isSelected).length;
  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        icon={area.icon}
        tone={area.tone}
        title={area.label}
        subtitle={joinDetails(
          formatCount(symptoms.length, 'symptom'),
          selectedCount > 0 && `${selectedCount} picked`,
        )}
        trailing={<AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <SymptomChecklist
          symptoms={symptoms}
          ageBand={ageBand}
          isSelected={isSelected}
          onChange={onChange}
        />
      )}
    </>
  );
};

export default BodyAreaSection;
