// Each function returns the argument of requestConfirmation for one destructive action.
import { formatCount, formatList, joinSentences } from './text';

const describeUnsentRecords = ({ doseCount, entryCount }) =>
  formatList(
    [
      doseCount > 0 && formatCount(doseCount, 'dose record'),
      entryCount > 0 && formatCount(entryCount, 'health log entry', 'health log entries'),
    ].filter(Boolean),
  );

const hasUnsentRecords = ({ doseCount, entryCount }) => doseCount + entryCount > 0;

const getUnsentWarning = (unsentCounts) =>
  hasUnsentRecords(unsentCounts) &&
  `You’ll lose ${describeUnsentRecords(unsentCounts)} that this phone hasn’t sent yet.`;

export const getSignOutDialog = (unsentCounts) => {
  if (!hasUnsentRecords(unsentCounts)) {
    return {
      title: 'Sign out?',
      message: 'Dose reminders stop on this phone. Everything stays in your account.',
      confirmLabel: 'Yes, sign out',
    };
  }
  return {
    title: `Sign out and lose unsent ${unsentCounts.doseCount > 0 ? 'doses' : 'entries'}?`,
    message: joinSentences(
      getUnsentWarning(unsentCounts),
      'To keep everything, get back online first.',
    ),
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
};

export const getAccountDeletionDialog = ({ babies, unsentCounts }) => {
  const sharedNicknames = babies
    .filter((baby) => baby.isOwner && baby.isShared)
    .map((baby) => baby.nickname);
  return {
    title: 'Delete your account for good?',
    message: joinSentences(
      'The baby profiles you created are deleted for everyone.',
      sharedNicknames.length > 0 &&
        `Other caregivers lose the records and reminders for ${formatList(sharedNicknames)}.`,
      getUnsentWarning(unsentCounts),
      'Unshipped orders are cancelled and refunded. This can’t be undone.',
    ),
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep my account',
    isDestructive: true,
  };
};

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

export const getMemberRemovalDialog = ({ nickname }, memberName) => ({
  title: `Remove ${memberName}?`,
  message: `They lose access to ${nickname}’s profile now, and unused codes stop working. Tell them yourself, because their phone keeps its reminders until it next connects. What they recorded stays.`,
  confirmLabel: 'Remove caregiver',
  isDestructive: true,
});

export const getLeaveDialog = ({ nickname }, unsentCounts) => ({
  title: `Leave ${nickname}’s profile?`,
  message: joinSentences(
    'Its reminders stop on this phone, and you’ll need a new invitation to come back.',
    hasUnsentRecords(unsentCounts)
      ? 'Doses and health log entries that this phone hasn’t sent yet for this baby will be lost.'
      : 'What you recorded stays.',
  ),
  confirmLabel: 'Yes, leave',
  cancelLabel: 'Stay',
  isDestructive: true,
});
