import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import ProductImage from './ProductImage';

const ASPECT_RATIO = 1.15;
// Leaves the edge of the next image visible, which shows that the row scrolls.
const IMAGE_WIDTH_RATIO = 0.72;

const ProductGallery = ({ urls }) => {
  const imageWidth = useWindowDimensions().width * IMAGE_WIDTH_RATIO;
  if (urls.length < 2) return <ProductImage url={urls[0]} aspectRatio={ASPECT_RATIO} />;
  return (
    <ScrollView
      horizontal
      decelerationRate="fast"
      snapToInterval={imageWidth + SPACING.sm}
      showsHorizontalScrollIndicator={false}
      style={styles.viewport}
      contentContainerStyle={styles.row}
    >
      {urls.map((url) => (
        <ProductImage key={url} url={url} width={imageWidth} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  viewport: { borderRadius: RADIUS.control },
  row: { gap: SPACING.sm },
});

export default ProductGallery;
