import AppButton from '../../components/AppButton';
import BottomSheet from '../../components/BottomSheet';
import TimelineRow from '../../components/healthLog/TimelineRow';
import { useServices } from '../../context/ServicesContext';
import { deleteEntry, restoreEntry } from '../../services/healthLog/entryChanges';
import { showErrorToast, showToast } from '../../services/toast';
import { formatCalendarDate, getCalendarDate } from '../../utils/dateFormat';

/** One entry with its Delete button. Other props go to TimelineRow. */
const EntrySheet = ({ entry, timeZone, onDismiss, ...rowProps }) => {
  const services = useServices();
  const date = getCalendarDate(entry.observedAt, timeZone);

  const offerUndo = () =>
    showToast('Entry deleted.', {
      label: 'Undo',
      onPress: () => restoreEntry(services, entry).catch(showErrorToast),
    });

  const deleteAndOfferUndo = () => {
    onDismiss();
    deleteEntry(services, entry).then(offerUndo, showErrorToast);
  };

  return (
    <BottomSheet title={formatCalendarDate(date, 'EEEE, MMM d')} onDismiss={onDismiss}>
      <TimelineRow item={entry} timeZone={timeZone} {...rowProps} />
      <AppButton
        variant="danger"
        icon="trash-can-outline"
        label="Delete entry"
        onPress={deleteAndOfferUndo}
      />
    </BottomSheet>
  );
};

export default EntrySheet;
