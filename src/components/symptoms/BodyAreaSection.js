import { useState } from 'react';

import { memoizeByValue } from '../../utils/memoizeByValue';
import { formatCount, joinDetails } from '../../utils/text';
import AppIcon from '../AppIcon';
import ListRow from '../ListRow';
import SymptomChecklist from './SymptomChecklist';

/** `selectedIds` holds only the ids of the selected ones among `symptoms`. */
const BodyAreaSection = ({ area, symptoms, ageBand, selectedIds, onChange }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedCount = selectedIds.length;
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
          isSelected={({ id }) => selectedIds.includes(id)}
          onChange={onChange}
        />
      )}
    </>
  );
};

export default memoizeByValue(BodyAreaSection);
