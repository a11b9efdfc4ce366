import { useSymptomCheckQuery, useSymptomListQuery } from '../../hooks/symptoms';
import KeepCheckAction from './KeepCheckAction';

const KeepInLogButton = ({ ageBand, symptomIds }) => {
  const { data: check } = useSymptomCheckQuery({ ageBand, symptomIds });
  const { data: symptoms } = useSymptomListQuery();
  if (!check || !symptoms) return null;

  const symptomCheck = {
    symptomNames: symptoms.filter(({ id }) => symptomIds.includes(id)).map(({ name }) => name),
    hasFever: check.feverNote !== null,
    careLevel: check.careLevel,
    urgency: check.urgency,
  };
  // The key makes a changed selection a new entry.
  return (
    <KeepCheckAction
      key={[ageBand, ...symptomIds].join()}
      ageBand={ageBand}
      symptomCheck={symptomCheck}
    />
  );
};

export default KeepInLogButton;
