import { useState } from 'react';

import { formatDose } from '../../utils/doseFormat';
import {
  formatDoseTitle,
  formatRecorderAndTime,
  formatTimeAndDay,
} from '../../utils/doses/doseText';
import { capitalizeFirstLetter, joinDetails } from '../../utils/text';
import AppButton from '../AppButton';
import BottomSheet from '../BottomSheet';
import ButtonRow from '../ButtonRow';
import ListRow from '../ListRow';
import Notice from '../Notice';
import DoseStatusBadge from './DoseStatusBadge';
import DoseTimeForm from './DoseTimeForm';
import MedicationListRow from './MedicationListRow';

/**
 * Records `dose`, or undoes its records. `dose` comes from listDoses or createUnscheduledDose,
 * and `actions` from useDoseActions.
 */
const DoseSheet = ({ dose, viewer, actions, onDismiss }) => {
  const { medication, scheduledAt, status, records = [], timestamp = viewer.now } = dose;
  const [isChoosingTime, setIsChoosingTime] = useState(!scheduledAt);
  const { doseAmount, doseUnit } = medication;
  const hasAmountChanged = doseAmount !== dose.doseAmount || doseUnit !== dose.doseUnit;

  // A warning dialog would open under the sheet.
  const dismissAndRun = (action, ...actionArguments) => {
    onDismiss();
    action(...actionArguments);
  };

  const renderRecord = (record) => {
    const title = `${capitalizeFirstLetter(record.status)} ${formatRecorderAndTime(record, viewer)}`;
    return (
      <ListRow
        key={record.id}
        title={title}
        subtitle={record.isUnsent && 'Saved on this phone. Not synced yet.'}
        trailing={
          <AppButton
            variant="outlined"
            icon="undo"
            label="Undo"
            accessibilityLabel={`Undo: ${title}`}
            onPress={() => dismissAndRun(actions.undoRecord, record)}
          />
        }
      />
    );
  };

  const renderActions = () => {
    if (records.length > 0) return records.map(renderRecord);
    if (isChoosingTime) {
      return (
        <DoseTimeForm
          initialTime={Math.min(timestamp, viewer.now)}
          viewer={viewer}
          onSubmit={(actedAt) => dismissAndRun(actions.markTaken, dose, actedAt)}
        />
      );
    }
    return (
      <>
        {status === 'missed' && (
          <Notice
            tone="warning"
            title="Never double up on doses"
            message="Not sure whether to give it late? Ask your pharmacist or doctor."
          />
        )}
        {hasAmountChanged && (
          <Notice title={`The amount is now ${formatDose(doseAmount, doseUnit)}`} />
        )}
        <AppButton
          icon="check"
          label="Given just now"
          onPress={() => dismissAndRun(actions.markTaken, { ...dose, doseAmount, doseUnit })}
        />
        <ButtonRow>
          <AppButton
            variant="outlined"
            label="Skip dose"
            onPress={() => dismissAndRun(actions.markSkipped, dose)}
          />
          <AppButton
            variant="tonal"
            label="Given earlier"
            onPress={() => setIsChoosingTime(true)}
          />
        </ButtonRow>
      </>
    );
  };

  const unscheduledTitle = records.length > 0 ? 'Recorded dose' : 'When was it given?';
  return (
    <BottomSheet
      title={scheduledAt ? `Dose for ${formatTimeAndDay(scheduledAt, viewer)}` : unscheduledTitle}
      onDismiss={onDismiss}
    >
      <MedicationListRow
        medication={medication}
        title={formatDoseTitle(dose)}
        subtitle={joinDetails(medication.strength, medication.instructions)}
        accessory={status && <DoseStatusBadge status={status} />}
      />
      {renderActions()}
    </BottomSheet>
  );
};

export default DoseSheet;
