import { memo, useMemo, useState } from 'react';

import { groupByFirstLetter } from '../../utils/alphabeticalGroups';
import AppText from '../AppText';
import Card from '../Card';
import ChoiceChips from '../ChoiceChips';
import DividedRows from '../DividedRows';
import ScreenList from '../ScreenList';
import ConditionRow from './ConditionRow';

const ALL_LETTERS = { value: null, label: 'A to Z' };

const LetterCard = memo(function LetterCard({ group, onOpen }) {
  return (
    <Card>
      <AppText role="heading" variant="heading" color="accent">
        {group.letter}
      </AppText>
      <DividedRows>
        {group.rows.map((condition) => (
          <ConditionRow key={condition.id} condition={condition} onOpen={onOpen} />
        ))}
      </DividedRows>
    </Card>
  );
});

/** `conditions` from A to Z, with a filter for one letter. Other props go to ScreenList. */
const ConditionIndex = ({ conditions, onOpen, ...listProps }) => {
  const [selectedLetter, setSelectedLetter] = useState(ALL_LETTERS.value);
  const groups = useMemo(() => groupByFirstLetter(conditions), [conditions]);
  const letterOptions = groups.map(({ letter }) => ({ value: letter, label: letter }));

  return (
    <ScreenList
      data={groups.filter(({ letter }) => !selectedLetter || letter === selectedLetter)}
      initialNumToRender={2}
      keyExtractor={(group) => group.letter}
      renderItem={({ item }) => <LetterCard group={item} onOpen={onOpen} />}
      ListHeaderComponent={
        <ChoiceChips
          isScrollable
          label="First letter"
          options={[ALL_LETTERS, ...letterOptions]}
          value={selectedLetter}
          onChange={setSelectedLetter}
        />
      }
      {...listProps}
    />
  );
};

export default ConditionIndex;
