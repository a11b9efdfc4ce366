import { StyleSheet, View } from 'react-native';

import InteractionResults from '../../components/drugs/InteractionResults';
import ErrorPanel from '../../components/ErrorPanel';
import PageSkeleton from '../../components/PageSkeleton';
import { SPACING } from '../../constants/layout';
import { useInteractionsQuery } from '../../hooks/drugs';

const InteractionCheck = ({ entries, onLayout }) => {
  const { data, error, refetch } = useInteractionsQuery(entries.map((entry) => entry.rxcui));

  const renderOutcome = () => {
    if (data) return <InteractionResults entries={entries} interactions={data} />;
    return error ? <ErrorPanel error={error} onRetry={refetch} /> : <PageSkeleton />;
  };

  return (
    <View aria-live="polite" onLayout={onLayout} style={styles.outcome}>
      {renderOutcome()}
    </View>
  );
};

const styles = StyleSheet.create({
  outcome: { gap: SPACING.md },
});

export default InteractionCheck;
