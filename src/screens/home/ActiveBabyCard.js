import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import AppButton from '../../components/AppButton';
import BabyCardHeader from '../../components/babies/BabyCardHeader';
import Card from '../../components/Card';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { openTab } from '../../navigation/openTab';
import { getAgeBand } from '../../utils/babyAge';
import { formatBabySummary } from '../../utils/babySummary';
import { getCalendarDate } from '../../utils/dateFormat';
import BabyProfilesSheet from './BabyProfilesSheet';

// A longer nickname would wrap the button's label on a small phone.
const MAX_NICKNAME_LENGTH_IN_BUTTON = 10;

const getCheckLabel = ({ nickname }) =>
  nickname.length <= MAX_NICKNAME_LENGTH_IN_BUTTON
    ? `Check ${nickname}’s symptoms`
    : 'Check symptoms';

const ActiveBabyCard = ({ baby }) => {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const [unitSystem] = useUnitSystem();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const formatSummary = (profile) => formatBabySummary(profile, { currentTime, unitSystem });

  const openSymptomChecker = () => {
    const today = getCalendarDate(currentTime, baby.timeZone);
    openTab(navigation, 'Symptoms', {
      babyId: baby.id,
      ageBand: getAgeBand(baby.birthDate, today) ?? undefined,
    });
  };

  return (
    <Card>
      <BabyCardHeader
        title={baby.nickname}
        subtitle={formatSummary(baby)}
        trailingIcon="chevron-down"
        accessibilityHint="Switches or edits baby profiles"
        onPress={() => setIsSheetOpen(true)}
      />
      <AppButton icon="stethoscope" label={getCheckLabel(baby)} onPress={openSymptomChecker} />
      {isSheetOpen && (
        <BabyProfilesSheet formatSummary={formatSummary} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
};

export default ActiveBabyCard;
