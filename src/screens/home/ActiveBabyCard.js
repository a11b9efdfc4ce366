import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import AppButton from '../../components/AppButton';
import BabyCardHeader from '../../components/babies/BabyCardHeader';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import OptionSheet from '../../components/OptionSheet';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { openTab } from '../../navigation/openTab';
import { getAgeBand } from '../../utils/babyAge';
import { formatBabySummary } from '../../utils/babySummary';
import { getCalendarDate } from '../../utils/dateFormat';

// A longer nickname would wrap the button's label on a small phone.
const MAX_NICKNAME_LENGTH_IN_BUTTON = 10;

const getCheckLabel = ({ nickname }) =>
  nickname.length <= MAX_NICKNAME_LENGTH_IN_BUTTON
    ? `Check ${nickname}’s symptoms`
    : 'Check symptoms';

const ActiveBabyCard = ({ activeBaby, babies, onSelectBaby }) => {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const [unitSystem] = useUnitSystem();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const babyId = activeBaby.id;

  const openSymptomChecker = () => {
    const today = getCalendarDate(currentTime, activeBaby.timeZone);
    openTab(navigation, 'Symptoms', {
      babyId,
      ageBand: getAgeBand(activeBaby.birthDate, today) ?? undefined,
    });
  };

  const navigateFromSheet = (routeName, params) => {
    setIsSheetOpen(false);
    navigation.navigate(routeName, params);
  };

  return (
    <Card>
      <BabyCardHeader
        title={activeBaby.nickname}
        subtitle={formatBabySummary(activeBaby, { currentTime, unitSystem })}
        trailingIcon="chevron-down"
        accessibilityHint="Switches or edits baby profiles"
        onPress={() => setIsSheetOpen(true)}
      />
      <AppButton
        icon="stethoscope"
        label={getCheckLabel(activeBaby)}
        onPress={openSymptomChecker}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Baby profiles"
          options={babies.map((baby) => ({
            value: baby.id,
            label: baby.nickname,
            subtitle: formatBabySummary(baby, { currentTime, unitSystem }),
            icon: 'baby-face-outline',
            tone: 'accent',
          }))}
          value={babyId}
          onSelect={onSelectBaby}
          onDismiss={() => setIsSheetOpen(false)}
        >
          <ButtonRow>
            <AppButton
              variant="tonal"
              icon="pencil"
              label="Edit profile"
              onPress={() => navigateFromSheet('BabyForm', { babyId })}
            />
            <AppButton
              variant="tonal"
              icon="account-multiple"
              label="Caregivers"
              onPress={() => navigateFromSheet('Caregivers', { babyId })}
            />
          </ButtonRow>
          <AppButton
            variant="outlined"
            icon="plus"
            label="Add another baby"
            onPress={() => navigateFromSheet('BabyForm')}
          />
        </OptionSheet>
      )}
    </Card>
  );
};

export default ActiveBabyCard;
