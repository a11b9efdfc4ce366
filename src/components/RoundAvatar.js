import { StyleSheet, View } from 'react-native';

import IconTile from './IconTile';

/** The round IconTile that stands for a person. */
const RoundAvatar = ({ icon, tone, size = 44 }) => (
  <View style={[styles.mask, { borderRadius: size / 2 }]}>
    <IconTile icon={icon} tone={tone} size={size} />
  </View>
);

const styles = StyleSheet.create({
  mask: { overflow: 'hidden' },
});

export default RoundAvatar;
