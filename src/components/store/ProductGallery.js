import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import ProductPicture from './ProductPicture';

const ASPECT_RATIO = 1.15;
// Leaves the edge of the next picture visible, which shows that the row scrolls.
const PICTURE_WIDTH_RATIO = 0.72;

const ProductGallery = ({ urls }) => {
  const pictureWidth = useWindowDimensions().width * PICTURE_WIDTH_RATIO;
  if (urls.length < 2) return <ProductPicture url={urls[0]} aspectRatio={ASPECT_RATIO} />;
  return (
    <ScrollView
      horizontal
      decelerationRate="fast"
      snapToInterval={pictureWidth + SPACING.sm}
      showsHorizontalScrollIndicator={false}
      style={styles.viewport}
      contentContainerStyle={styles.row}
    >
      {urls.map((url) => (
        <ProductPicture key={url} url={url} width={pictureWidth} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  viewport: { borderRadius: RADIUS.control },
  row: { gap: SPACING.sm },
});

export default ProductGallery;
