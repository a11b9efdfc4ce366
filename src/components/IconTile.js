import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../constants/layout';
import AppIcon from './AppIcon';

const IconTile = ({ icon, tone = 'primary', size = 44 }) => {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Container`];
  return (
    <View style={[styles.tile, { backgroundColor, height: size, width: size }]}>
      <AppIcon name={icon} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: RADIUS.control, justifyContent: 'center' },
});

export default IconTile;
