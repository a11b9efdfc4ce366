import { randomUUID } from 'expo-crypto';

import PageSkeleton from '../../components/PageSkeleton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SignInGate from '../../components/SignInGate';
import { useDrugQuery } from '../../hooks/drugs';
import { useMedicationQuery } from '../../hooks/medications';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { buildNewValues, convertToValues } from '../../utils/medicationForm/values';
import BabyGate from '../babies/BabyGate';
import MedicationSteps from './MedicationSteps';

const GATE_PROPS = {
  illustration: 'medicine',
  title: 'Get a reminder for every dose',
  message: 'Sign in to keep your baby’s medicines, times and doses in one place.',
};

const renderPendingQuery = (query) => <QueryView query={query} skeleton={<PageSkeleton />} />;

const NewMedicationLoader = ({ rxcui }) => {
  const { activeBaby: baby } = useActiveBaby();
  const drugQuery = useDrugQuery(rxcui);
  const drug = drugQuery.data;

  if (!baby || (rxcui && !drug)) {
    return (
      <Screen title="Add medication">
        <BabyGate {...GATE_PROPS}>{() => renderPendingQuery(drugQuery)}</BabyGate>
      </Screen>
    );
  }
  // A retry after a timeout sends the same id, so it cannot create a second medication.
  const getInitialValues = () => buildNewValues({ id: randomUUID(), baby, drug, now: new Date() });
  return <MedicationSteps title="Add medication" getInitialValues={getInitialValues} />;
};

const SavedMedicationLoader = ({ medicationId }) => {
  const medicationQuery = useMedicationQuery(medicationId);
  const medication = medicationQuery.data?.medication;

  if (!medication) {
    return (
      <Screen title="Edit medication">
        <SignInGate {...GATE_PROPS}>{renderPendingQuery(medicationQuery)}</SignInGate>
      </Screen>
    );
  }
  return (
    <MedicationSteps
      title="Edit medication"
      savedMedication={medication}
      getInitialValues={() => convertToValues(medication)}
    />
  );
};

const MedicationFormScreen = ({ route }) => {
  const { medicationId, rxcui } = route.params ?? {};
  return medicationId ? (
    <SavedMedicationLoader key={medicationId} medicationId={medicationId} />
  ) : (
    <NewMedicationLoader key={rxcui} rxcui={rxcui} />
  );
};

export default MedicationFormScreen;
