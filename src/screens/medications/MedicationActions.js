import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import { useConfirmDialog } from '../../context/ConfirmDialogContext';
import { useDeleteMedicationMutation, useUpdateMedicationMutation } from '../../hooks/medications';
import { showErrorToast, showToast } from '../../services/toast';
import { getMedicationState } from '../../utils/doses/course';
import { createUnscheduledDose } from '../../utils/doses/doseList';

/** Offers no extra dose while `dueDose` exists, because that record would leave it due. */
const MedicationActions = ({ medication, dueDose, today, onSelectDose }) => {
  const { id, active, displayName, endDate, isAsNeeded, startDate } = medication;
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const updateMutation = useUpdateMedicationMutation();
  const deleteMutation = useDeleteMedicationMutation();
  const [pendingLabel, setPendingLabel] = useState(null);

  const pauseMedication = async () => {
    await updateMutation.mutateAsync({ id, active: false });
    showToast(`${displayName} is paused until you resume it.`);
  };

  const resumeMedication = async () => {
    await updateMutation.mutateAsync({ id, active: true });
    showToast(`${displayName} is back on.`);
  };

  const endMedication = async () => {
    const isConfirmed = await requestConfirmation({
      title: `End ${displayName}?`,
      message: 'Its remaining doses and reminders stop now. Its history stays.',
      confirmLabel: 'End medication',
    });
    if (!isConfirmed) return;
    await updateMutation.mutateAsync({ id, active: false, endDate: today });
    showToast(`${displayName} has ended.`);
  };

  const deleteMedication = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${displayName}?`,
      message:
        'Every caregiver loses its reminders and history, and its doses stop counting toward the 24-hour limits.\n\nTo keep the history, end it instead.',
      confirmLabel: 'Delete medication',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMutation.mutateAsync(medication);
    if (navigation.isFocused()) navigation.goBack();
    showToast(`${displayName} was deleted.`);
  };

  const getButtonProps = (label, action) => ({
    label,
    variant: 'outlined',
    isLoading: pendingLabel === label,
    onPress: async () => {
      setPendingLabel(label);
      await action().catch(showErrorToast);
      setPendingLabel(null);
    },
  });

  const isPastEndDate = endDate !== null && endDate < today;
  const canEnd = startDate <= today && getMedicationState(medication, today) !== 'ended';
  return (
    <Card>
      {dueDose ? (
        <AppButton
          icon="bell"
          label="Record the dose due now"
          onPress={() => onSelectDose(dueDose)}
        />
      ) : (
        <AppButton
          variant="tonal"
          icon="plus"
          label={isAsNeeded ? 'Record a dose' : 'Record an extra dose'}
          onPress={() => onSelectDose(createUnscheduledDose(medication))}
        />
      )}
      <ButtonRow>
        {!isPastEndDate &&
          (active ? (
            <AppButton {...getButtonProps('Pause', pauseMedication)} />
          ) : (
            <AppButton {...getButtonProps('Resume', resumeMedication)} />
          ))}
        {canEnd && <AppButton {...getButtonProps('End', endMedication)} />}
        <AppButton {...getButtonProps('Delete', deleteMedication)} variant="danger" />
      </ButtonRow>
    </Card>
  );
};

export default MedicationActions;
