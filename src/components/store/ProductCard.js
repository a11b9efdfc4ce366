import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { memoizeByValue } from '../../utils/memoizeByValue';
import { formatCents } from '../../utils/storeText';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ProductPicture from './ProductPicture';

const ProductCard = ({ product, width, onSelect }) => {
  const price = formatCents(product.priceCents);
  const isSoldOut = product.variants.every((variant) => variant.stock === 0);
  return (
    <Card
      aria-label={`${product.name}, ${price}${isSoldOut ? ', sold out' : ''}`}
      onPress={() => onSelect(product.id)}
      style={[styles.card, { width }]}
    >
      <ProductPicture
        url={product.images[0]}
        aspectRatio={1.12}
        style={isSoldOut && styles.faded}
      />
      {isSoldOut && <Badge label="Sold out" style={styles.badge} />}
      <View style={styles.text}>
        <AppText variant="label">{product.name}</AppText>
        <AppText variant="cardTitle">{price}</AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  faded: { opacity: 0.55 },
  badge: { left: SPACING.md, position: 'absolute', top: SPACING.md },
  text: { flexGrow: 1, gap: 2, justifyContent: 'space-between', padding: SPACING.xs },
});

export default memoizeByValue(ProductCard);
