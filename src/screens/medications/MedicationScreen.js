import PageSkeleton from '../../components/PageSkeleton';
import QueryView from '../../components/QueryView';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import SignInGate from '../../components/SignInGate';
import { useMedicationQuery } from '../../hooks/medications';
import MedicationDetails from './MedicationDetails';

const MedicationScreen = ({ navigation, route }) => {
  const { medicationId, reviewedRecordId } = route.params;
  const query = useMedicationQuery(medicationId);

  if (!query.data) {
    return (
      <Screen title="Medication">
        <SignInGate title="See this medication" message="Sign in to see its doses and history.">
          <QueryView query={query} skeleton={<PageSkeleton />} />
        </SignInGate>
      </Screen>
    );
  }

  const { baby, medication } = query.data;
  return (
    <Screen
      overline={`For ${baby.nickname}`}
      title="Medication"
      actions={
        <RoundButton
          icon="pencil"
          label="Edit medication"
          onPress={() => navigation.navigate('MedicationForm', { medicationId })}
        />
      }
    >
      <MedicationDetails baby={baby} medication={medication} reviewedRecordId={reviewedRecordId} />
    </Screen>
  );
};

export default MedicationScreen;
