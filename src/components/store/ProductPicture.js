import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../constants/layout';
import AppIcon from '../AppIcon';

/** A decorative picture. Its icon shows while `url` is missing, loading or unreachable. */
const ProductPicture = ({ url, width = '100%', aspectRatio = 1, style }) => {
  const { colors } = useTheme();
  const frameStyle = { aspectRatio, backgroundColor: colors.neutralContainer, width };
  return (
    <View aria-hidden style={[styles.frame, frameStyle, style]}>
      <AppIcon name="image-outline" color="fieldOutline" />
      {url && <Image source={url} alt="" recyclingKey={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

export default ProductPicture;
