import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import OptionSheet from '../../components/OptionSheet';
import { AGE_BANDS } from '../../constants/symptoms';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { babiesQueryOptions } from '../../hooks/babies';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { addEntry } from '../../services/healthLog/entryChanges';
import { queryClient } from '../../services/queryClient';
import { showErrorToast, showToast } from '../../services/toast';
import { formatAge, getAgeBand } from '../../utils/babyAge';
import { getCalendarDate } from '../../utils/dateFormat';

const SIGN_IN_REASON = 'Sign in to keep this check in your baby’s health log.';

const getToday = (baby) => getCalendarDate(new Date(), baby.timeZone);

const filterByAgeBand = (babies, ageBand) =>
  babies.filter((baby) => getAgeBand(baby.birthDate, getToday(baby)) === ageBand);

const buildOption = (baby) => ({
  value: baby.id,
  label: baby.nickname,
  subtitle: formatAge(baby.birthDate, getToday(baby)),
  icon: 'baby-face-outline',
  tone: 'accent',
});

const buildSymptomCheck = ({ careLevel, urgency, feverNote }, symptoms) => ({
  symptomNames: symptoms.map(({ name }) => name),
  hasFever: feverNote !== null,
  careLevel,
  urgency,
});

/** Adds `check` to the log of a baby in `ageBand`, once for each mount, then links to that log. */
const KeepCheckButton = ({ check, ageBand, symptoms }) => {
  const navigation = useNavigation();
  const services = useServices();
  const { requireSignIn } = useSession();
  const { babies, setActiveBabyId } = useActiveBaby();
  // One id for the check, so that a second tap adds no second entry.
  const [entryId] = useState(() => randomUUID());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [keptBabyId, setKeptBabyId] = useState(null);
  const candidates = filterByAgeBand(babies, ageBand);
  const keptBaby = babies.find((baby) => baby.id === keptBabyId);

  const keepCheck = async (baby) => {
    const observedAt = new Date().toISOString();
    const symptomCheck = buildSymptomCheck(check, symptoms);
    await addEntry(services, { id: entryId, babyId: baby.id, observedAt, symptomCheck });
    setKeptBabyId(baby.id);
    showToast(`Kept in ${baby.nickname}’s health log.`);
  };

  // This can run after sign-in, when `candidates` is still the guest's empty list.
  const chooseBaby = async () => {
    const matches = filterByAgeBand(await queryClient.ensureQueryData(babiesQueryOptions), ageBand);
    if (matches.length === 1) await keepCheck(matches[0]);
    else setIsSheetOpen(true);
  };

  const openBabyForm = () => {
    setIsSheetOpen(false);
    navigation.navigate('BabyForm');
  };

  const openLog = () => {
    setActiveBabyId(keptBabyId);
    navigation.navigate('HealthLog');
  };

  if (keptBaby) {
    return (
      <AppButton
        variant="outlined"
        icon="check"
        label={`Kept. Open ${keptBaby.nickname}’s health log`}
        onPress={openLog}
      />
    );
  }
  return (
    <>
      <AppButton
        variant="outlined"
        icon="notebook-plus-outline"
        label={`Keep in ${candidates.length === 1 ? `${candidates[0].nickname}’s` : 'the'} health log`}
        onPress={() =>
          requireSignIn({
            reason: SIGN_IN_REASON,
            action: () => chooseBaby().catch(showErrorToast),
          })
        }
      />
      {isSheetOpen && (
        <OptionSheet
          title="Who is this check for?"
          options={candidates.map(buildOption)}
          onSelect={(babyId) =>
            keepCheck(candidates.find(({ id }) => id === babyId)).catch(showErrorToast)
          }
          onDismiss={() => setIsSheetOpen(false)}
        >
          {candidates.length === 0 && (
            <>
              <AppText>{`Add a profile for a baby aged ${AGE_BANDS[ageBand].label}, then keep this check.`}</AppText>
              <AppButton icon="plus" label="Add your baby" onPress={openBabyForm} />
            </>
          )}
        </OptionSheet>
      )}
    </>
  );
};

export default KeepCheckButton;
