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
    title: 'Delete your account?',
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
