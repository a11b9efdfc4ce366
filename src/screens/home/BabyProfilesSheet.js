import { useNavigation } from '@react-navigation/native';

import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import OptionSheet from '../../components/OptionSheet';
import { useActiveBaby } from '../../hooks/useActiveBaby';

/** Switches or edits the active baby. `formatSummary` returns the subtitle of a baby. */
const BabyProfilesSheet = ({ formatSummary, onDismiss }) => {
  const navigation = useNavigation();
  const { activeBaby, babies, setActiveBabyId } = useActiveBaby();
  const babyId = activeBaby?.id;

  const openScreen = (routeName, params) => {
    onDismiss();
    navigation.navigate(routeName, params);
  };

  return (
    <OptionSheet
      title="Baby profiles"
      options={babies.map((baby) => ({
        value: baby.id,
        label: baby.nickname,
        subtitle: formatSummary(baby),
        icon: 'baby-face-outline',
        tone: 'accent',
      }))}
      value={babyId}
      onSelect={setActiveBabyId}
      onDismiss={onDismiss}
    >
      <ButtonRow>
        <AppButton
          variant="tonal"
          icon="pencil"
          label="Edit profile"
          onPress={() => openScreen('BabyForm', { babyId })}
        />
        <AppButton
          variant="tonal"
          icon="account-multiple"
          label="Caregivers"
          onPress={() => openScreen('Caregivers', { babyId })}
        />
      </ButtonRow>
      <AppButton
        variant="outlined"
        icon="plus"
        label="Add another baby"
        onPress={() => openScreen('BabyForm')}
      />
    </OptionSheet>
  );
};

export default BabyProfilesSheet;
