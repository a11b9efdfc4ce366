// Each function returns the argument of requestConfirmation.
import { joinSentences } from './text';
import { formatWeight } from './weight';

export const getWeightDialog = (weightKg) => ({
  title: 'Is that the right weight?',
  message: `${formatWeight(weightKg, 'us')} (${formatWeight(weightKg, 'metric')}) is more than most babies weigh at this age. Check the number and the unit.`,
  confirmLabel: 'Yes, it’s right',
  cancelLabel: 'Change it',
});

export const getBabyDeletionDialog = ({ nickname, isShared }) => ({
  title: `Delete ${nickname}’s profile?`,
  message: joinSentences(
    'Its medications, photos, doses, reminders and health log are deleted too.',
    isShared && 'The other caregivers also lose them.',
    'This can’t be undone.',
  ),
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep profile',
  isDestructive: true,
});

export const getMemberRemovalDialog = (memberName) => ({
  title: `Remove ${memberName}?`,
  message:
    'They lose access now, and unused codes stop working. What they recorded stays.\n\nLet them know: their reminders keep ringing until their phone is online.',
  confirmLabel: 'Remove caregiver',
  isDestructive: true,
});

export const getInvitationCancellationDialog = () => ({
  title: 'Cancel this invitation?',
  message: 'Its code stops working. You can send a new one at any time.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep it',
  isDestructive: true,
});

export const getLeaveDialog = ({ nickname }, { doseCount, entryCount }) => ({
  title: `Leave ${nickname}’s profile?`,
  message: joinSentences(
    'Its reminders stop on this phone, and you’ll need a new invitation to come back.',
    doseCount + entryCount > 0
      ? 'Doses and health log entries that this phone hasn’t sent yet for this baby will be lost.'
      : 'What you recorded stays.',
  ),
  confirmLabel: 'Yes, leave',
  cancelLabel: 'Stay',
  isDestructive: true,
});
