import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import SectionHeader from '../../components/SectionHeader';
import StatePanel from '../../components/StatePanel';
import ConditionMatchCard from '../../components/symptoms/ConditionMatchCard';
import FollowUpCard from '../../components/symptoms/FollowUpCard';
import SeriousConditionsCard from '../../components/symptoms/SeriousConditionsCard';
import { SPACING } from '../../constants/layout';
import { useSymptomSelection } from '../../context/SymptomSelectionContext';
import { useSymptomListQuery } from '../../hooks/symptoms';
import { getDisclaimer } from '../../utils/careText';
import KeepCheckButton from '../healthLog/KeepCheckButton';

// The serious conditions and the follow-up question follow this many results.
const LEADING_RESULT_COUNT = 3;

/** Everything on the Results screen that follows the overall care level. */
const CheckDetails = ({ check, alerts, onOpenCondition }) => {
  const navigation = useNavigation();
  const { ageBand, checkedSymptoms, isSelected, setSelected, startCheck } = useSymptomSelection();
  const { data: allSymptoms = [] } = useSymptomListQuery();
  const { results, omittedSeriousConditions } = check;
  const followUpSymptoms = check.followUpSymptoms
    .map(({ id }) => allSymptoms.find((symptom) => symptom.id === id))
    .filter((symptom) => symptom && !isSelected(symptom));

  const renderMatch = (match) => (
    <ConditionMatchCard
      key={match.conditionId}
      match={match}
      symptoms={checkedSymptoms}
      onPress={() => onOpenCondition(match)}
    />
  );

  return (
    <>
      <View style={styles.heading}>
        <SectionHeader title="Possible causes" />
        <AppText variant="secondary">{getDisclaimer(alerts)}</AppText>
      </View>
      {results.length === 0 && (
        <StatePanel
          illustration="search"
          title="No close match"
          message="That doesn’t mean nothing is wrong. Try only the symptoms that worry you most."
          action={{ label: 'Change symptoms', variant: 'tonal', onPress: navigation.goBack }}
        />
      )}
      {results.slice(0, LEADING_RESULT_COUNT).map(renderMatch)}
      {omittedSeriousConditions.length > 0 && (
        <SeriousConditionsCard
          matches={omittedSeriousConditions}
          symptoms={checkedSymptoms}
          onOpen={onOpenCondition}
        />
      )}
      {followUpSymptoms.length > 0 && (
        <FollowUpCard
          symptoms={followUpSymptoms}
          ageBand={ageBand}
          onAdd={(symptom) => setSelected(symptom, true)}
        />
      )}
      <KeepCheckButton check={check} ageBand={ageBand} symptoms={checkedSymptoms} />
      {results.length > LEADING_RESULT_COUNT && <SectionHeader title="Other possible causes" />}
      {results.slice(LEADING_RESULT_COUNT).map(renderMatch)}
      <AppButton variant="outlined" icon="restart" label="Start a new check" onPress={startCheck} />
    </>
  );
};

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginTop: SPACING.sm },
});

export default CheckDetails;
