import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useUpdateBabyMutation } from '../../hooks/babies';
import { doseKeys } from '../../hooks/doses';
import { useStoredValue } from '../../hooks/useStoredValue';
import { getDeviceTimeZone } from '../../services/locale';
import { queryClient } from '../../services/queryClient';
import { PERSIST_FOR_USER } from '../../services/queryPersistence';
import { showErrorToast } from '../../services/toast';
import { formatTimeZone, hasSameOffset } from '../../utils/doses/calendar';

// By baby id, the move that the caregiver last declined.
const DECLINED_MOVES = {
  name: 'declinedTimeZoneMoves',
  defaultValue: {},
  persistence: PERSIST_FOR_USER,
};

/** Offers to move the schedule when the phone's time zone differs from the baby's. */
const TimeZoneQuestion = ({ baby, now }) => {
  const [declinedMoves, setDeclinedMoves] = useStoredValue(DECLINED_MOVES);
  const updateBabyMutation = useUpdateBabyMutation();
  const deviceTimeZone = getDeviceTimeZone();
  if (hasSameOffset(baby.timeZone, deviceTimeZone, now)) return null;

  const move = `${baby.timeZone} to ${deviceTimeZone}`;
  const babyZoneName = formatTimeZone(baby.timeZone);
  const deviceZoneName = formatTimeZone(deviceTimeZone);
  const setDeclinedMove = (value) => setDeclinedMoves({ ...declinedMoves, [baby.id]: value });

  const moveSchedule = () =>
    updateBabyMutation.mutate(
      { id: baby.id, timeZone: deviceTimeZone },
      {
        onError: showErrorToast,
        onSuccess: () => queryClient.invalidateQueries({ queryKey: doseKeys.baby(baby.id) }),
      },
    );

  if (declinedMoves[baby.id] === move) {
    return (
      <Card>
        <ListRow
          icon="earth"
          title={`Times are in ${babyZoneName}`}
          onPress={() => setDeclinedMove(null)}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow icon="earth" title={`Move doses to ${deviceZoneName}?`} />
      <AppText variant="secondary">
        {`${baby.nickname}’s schedule follows ${babyZoneName}. Moving it keeps the same clock times, for every caregiver. No dose is repeated.`}
      </AppText>
      <AppButton
        label="Move the schedule"
        isLoading={updateBabyMutation.isPending}
        onPress={moveSchedule}
      />
      <AppButton
        variant="outlined"
        label={`Keep ${babyZoneName}`}
        onPress={() => setDeclinedMove(move)}
      />
    </Card>
  );
};

export default TimeZoneQuestion;
