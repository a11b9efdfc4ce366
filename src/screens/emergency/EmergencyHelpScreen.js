import { useState } from 'react';

import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import DangerSigns from '../../components/emergency/DangerSigns';
import FirstAidCard from '../../components/emergency/FirstAidCard';
import Hotlines from '../../components/emergency/Hotlines';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SegmentedChoice from '../../components/SegmentedChoice';
import CompactEmergencyBanner from '../../components/symptoms/CompactEmergencyBanner';
import { FIRST_AID_STEPS } from '../../constants/emergencyHelp';
import { EMERGENCY_NUMBER, POISON_CONTROL_NUMBER } from '../../constants/phoneNumbers';
import { useActiveBabyAgeBand } from '../../hooks/useActiveBabyAgeBand';
import { callPhoneNumber } from '../../services/links';

const TOPICS = [
  { value: 'dangerSigns', label: 'Danger signs' },
  { value: 'choking', label: 'Choking' },
  { value: 'cpr', label: 'CPR' },
  { value: 'poison', label: 'Poison' },
];

/** The params `topic` and `ageBand` are optional. */
const EmergencyHelpScreen = ({ navigation, route: { params } }) => {
  const babyAgeBand = useActiveBabyAgeBand();
  const ageBand = params?.ageBand ?? babyAgeBand;
  const initialTopic = TOPICS.find(({ value }) => value === params?.topic) ?? TOPICS[0];
  const [topic, setTopic] = useState(initialTopic.value);
  const [ageGroup, setAgeGroup] = useState(ageBand === '1-3y' ? 'child' : 'infant');

  return (
    <Screen
      title="Emergency help"
      footer={
        <CompactEmergencyBanner
          title="Can’t breathe, turning blue or won’t wake?"
          action={{ label: 'Call 911', onPress: () => callPhoneNumber(EMERGENCY_NUMBER) }}
        />
      }
    >
      <ScreenScrollView key={topic}>
        <ButtonRow>
          <AppButton
            variant="dangerOutlined"
            label="Poison Control"
            accessibilityLabel="Call Poison Control"
            onPress={() => callPhoneNumber(POISON_CONTROL_NUMBER)}
          />
          <AppButton
            variant="dangerOutlined"
            label="Nearest ER"
            onPress={() => navigation.navigate('NearestEr')}
          />
        </ButtonRow>
        <SegmentedChoice
          background="surface"
          label="Topic"
          options={TOPICS}
          value={topic}
          onChange={setTopic}
        />
        {topic === 'dangerSigns' && <DangerSigns />}
        {topic === 'poison' && <Hotlines />}
        {topic in FIRST_AID_STEPS && (
          <FirstAidCard topic={topic} ageGroup={ageGroup} onChangeAgeGroup={setAgeGroup}>
            {topic === 'choking' && (
              <AppButton
                icon="heart-pulse"
                label="Show CPR steps"
                onPress={() => setTopic('cpr')}
              />
            )}
          </FirstAidCard>
        )}
      </ScreenScrollView>
    </Screen>
  );
};

export default EmergencyHelpScreen;
