import ErrorPanel from '../../components/ErrorPanel';
import PageSkeleton from '../../components/PageSkeleton';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import CareAdviceCard from '../../components/symptoms/CareAdviceCard';
import { AGE_BANDS } from '../../constants/symptoms';
import { useSymptomSelection } from '../../context/SymptomSelectionContext';
import { useSymptomCheckQuery } from '../../hooks/symptoms';
import { openTab } from '../../navigation/openTab';
import { shareText } from '../../services/links';
import { formatCheckSummary } from '../../utils/careText';
import { listEmergencyAlerts } from '../../utils/emergencyAlerts';
import EmergencySignsNotice from '../emergency/EmergencySignsNotice';
import AlertScrollView from './AlertScrollView';
import CheckDetails from './CheckDetails';
import EmergencyHelpButton from './EmergencyHelpButton';

const CheckResultsScreen = ({ navigation }) => {
  const { ageBand, symptoms, checkedSymptoms } = useSymptomSelection();
  const symptomIds = checkedSymptoms.map(({ id }) => id);
  const { data: check, error, refetch } = useSymptomCheckQuery({ ageBand, symptomIds });
  const alerts = listEmergencyAlerts({ symptoms, ageBand, check });

  const openCondition = ({ conditionId }) => navigation.navigate('Condition', { conditionId });

  const shareCheck = () =>
    shareText(formatCheckSummary({ check, alerts, ageBand, symptoms: checkedSymptoms }));

  return (
    <Screen
      overline={ageBand && `Age ${AGE_BANDS[ageBand].label}`}
      title="Results"
      actions={check && <RoundButton icon="share-variant" label="Share" onPress={shareCheck} />}
    >
      {/* The key starts a changed check at its care level, and as a new health log entry. */}
      <AlertScrollView key={`${ageBand}:${symptoms.length}`} alerts={alerts}>
        {!check && !error && <PageSkeleton />}
        {!check && error && (
          <>
            <ErrorPanel error={error} onRetry={refetch} />
            <EmergencyHelpButton />
          </>
        )}
        {check && alerts.length === 0 && (
          <>
            <CareAdviceCard
              check={check}
              onFindDoctor={() => openTab(navigation, 'Doctors', { specialty: 'pediatrician' })}
              onOpenCondition={openCondition}
            />
            <EmergencySignsNotice signs={check.emergencySigns} />
          </>
        )}
        {check && <CheckDetails check={check} alerts={alerts} onOpenCondition={openCondition} />}
      </AlertScrollView>
    </Screen>
  );
};

export default CheckResultsScreen;
