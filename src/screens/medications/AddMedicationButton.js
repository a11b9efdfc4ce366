import { useNavigation } from '@react-navigation/native';

import AppButton from '../../components/AppButton';
import { useMedicationsQuery } from '../../hooks/medications';

/** The main action only until there is a medication. After that, recording a dose is. */
const AddMedicationButton = ({ babyId }) => {
  const navigation = useNavigation();
  const { data: medications } = useMedicationsQuery(babyId);
  return (
    <AppButton
      variant={medications?.length === 0 ? 'filled' : 'tonal'}
      icon="plus"
      label="Add medication"
      onPress={() => navigation.navigate('MedicationForm')}
    />
  );
};

export default AddMedicationButton;
