import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../constants/layout';
import AppIcon from '../AppIcon';

/** A decorative image. Its icon shows while `url` is missing, loading or unreachable. */
const ProductImage = ({ url, width = '100%', aspectRatio = 1, isDimmed = false }) => {
  const { colors } = useTheme();
  const frameStyle = { aspectRatio, backgroundColor: colors.neutralContainer, width };
  return (
    <View
      aria-hidden
      // Otherwise Android dims each child separately, and the icon shows through the image.
      needsOffscreenAlphaCompositing={isDimmed}
      style={[styles.frame, frameStyle, isDimmed && styles.dimmed]}
    >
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
  dimmed: { opacity: 0.55 },
});

export default ProductImage;
