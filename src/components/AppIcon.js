import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` is the name of a theme color. */
const AppIcon = ({ name, color = 'text', size = 24 }) => {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
};

export default AppIcon;
