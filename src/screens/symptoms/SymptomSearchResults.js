import { useCallback, useMemo } from 'react';

import Card from '../../components/Card';
import ErrorPanel from '../../components/ErrorPanel';
import ListSkeleton from '../../components/ListSkeleton';
import ScreenScrollView from '../../components/ScreenScrollView';
import StaleDataNotice from '../../components/StaleDataNotice';
import StatePanel from '../../components/StatePanel';
import SymptomChecklist from '../../components/symptoms/SymptomChecklist';
import { useSymptomSelection } from '../../context/SymptomSelectionContext';
import { useSymptomSearchQuery } from '../../hooks/symptoms';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useScrollReset } from '../../hooks/useScrollReset';
import { filterSymptoms } from '../../utils/symptomFilter';
import EmergencyHelpButton from './EmergencyHelpButton';

/** The server's matches for `text`, or until it answers, the matches among `cachedSymptoms`. */
const SymptomSearchResults = ({ text, cachedSymptoms, onClose }) => {
  const { ageBand, isSelected, setSelected } = useSymptomSelection();
  const debouncedText = useDebouncedValue(text);
  const { data, error, isFetching, refetch } = useSymptomSearchQuery({
    ageBand,
    text: debouncedText,
  });
  const scrollRef = useScrollReset(debouncedText);
  const matches = useMemo(
    () => data ?? filterSymptoms(cachedSymptoms, debouncedText),
    [data, cachedSymptoms, debouncedText],
  );

  const selectAndClose = useCallback(
    (symptom, shouldSelect) => {
      setSelected(symptom, shouldSelect);
      onClose();
    },
    [setSelected, onClose],
  );

  const renderContent = () => {
    if (matches.length > 0) {
      return (
        <Card>
          <SymptomChecklist
            symptoms={matches}
            ageBand={ageBand}
            isSelected={isSelected}
            onChange={selectAndClose}
          />
        </Card>
      );
    }
    if (isFetching || text !== debouncedText) return <ListSkeleton rowCount={3} />;
    if (error) return <ErrorPanel error={error} onRetry={refetch} />;
    return (
      <StatePanel
        illustration="search"
        title="No symptom found"
        message="Try other words, one symptom at a time. If you’re worried, call your child’s doctor."
        action={{ label: 'Browse by body area', variant: 'tonal', onPress: onClose }}
      />
    );
  };

  return (
    <>
      {error && matches.length > 0 && (
        <StaleDataNotice error={error} detail="Search needs exact spelling." onRetry={refetch} />
      )}
      <ScreenScrollView ref={scrollRef} keyboardDismissMode="on-drag">
        {renderContent()}
        {error && <EmergencyHelpButton />}
      </ScreenScrollView>
    </>
  );
};

export default SymptomSearchResults;
