import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../constants/layout';

const SkeletonBlock = ({ width = '100%', height = 14 }) => {
  const { colors } = useTheme();
  return (
    <View
      style={{ backgroundColor: colors.divider, borderRadius: RADIUS.control, height, width }}
    />
  );
};

export default SkeletonBlock;
