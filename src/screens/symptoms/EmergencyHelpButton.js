import { useNavigation } from '@react-navigation/native';

import AppButton from '../../components/AppButton';

const EmergencyHelpButton = () => {
  const navigation = useNavigation();
  return (
    <AppButton
      variant="dangerOutlined"
      icon="alert"
      label="Emergency help"
      onPress={() => navigation.navigate('EmergencyHelp')}
    />
  );
};

export default EmergencyHelpButton;
