import { memo, useState } from 'react';

import { formatDose } from '../../utils/doseFormat';
import { getMedicationState } from '../../utils/doses/course';
import { formatTimes } from '../../utils/doses/doseText';
import { formatCount, joinDetails } from '../../utils/text';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import SectionHeader from '../SectionHeader';
import CourseProgress from './CourseProgress';
import MedicationListRow from './MedicationListRow';

const MedicationListCard = ({ medications, today, onOpen }) => {
  const [isEndedVisible, setIsEndedVisible] = useState(false);
  const hasEnded = (medication) => getMedicationState(medication, today) === 'ended';
  const currentMedications = medications.filter((medication) => !hasEnded(medication));
  const endedMedications = medications.filter(hasEnded);

  const renderMedication = (medication) => (
    <MedicationListRow
      key={medication.id}
      medication={medication}
      title={medication.displayName}
      subtitle={joinDetails(
        formatDose(medication.doseAmount, medication.doseUnit),
        formatTimes(medication),
      )}
      onPress={() => onOpen(medication)}
    >
      {!medication.rxcui && (
        <AppText variant="secondary" color="warning">
          Not checked against our drug guide
        </AppText>
      )}
      <CourseProgress medication={medication} today={today} />
    </MedicationListRow>
  );

  return (
    <Card>
      <SectionHeader title="All medications" />
      <DividedRows>
        {currentMedications.map(renderMedication)}
        {isEndedVisible && endedMedications.map(renderMedication)}
      </DividedRows>
      {endedMedications.length > 0 && !isEndedVisible && (
        <AppButton
          variant="outlined"
          label={`Show ${formatCount(endedMedications.length, 'ended medication')}`}
          onPress={() => setIsEndedVisible(true)}
        />
      )}
    </Card>
  );
};

export default memo(MedicationListCard);
