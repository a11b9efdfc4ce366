import { useNavigation } from '@react-navigation/native';

import Notice from '../../components/Notice';

const EmergencySignsNotice = ({ signs }) => {
  const navigation = useNavigation();
  if (!signs) return null;
  return (
    <Notice
      tone="danger"
      icon="alert"
      title="When it’s an emergency"
      message={signs}
      action={{ label: 'Emergency help', onPress: () => navigation.navigate('EmergencyHelp') }}
    />
  );
};

export default EmergencySignsNotice;
