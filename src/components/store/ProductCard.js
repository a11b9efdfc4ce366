import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { memoizeByValue } from '../../utils/memoizeByValue';
import { formatCents } from '../../utils/money';
import AppText from '../AppText';
import Card from '../Card';
import ProductImage from './ProductImage';

const ProductCard = ({ product, width, onSelect }) => {
  const isSoldOut = product.variants.every((variant) => variant.stock === 0);
  const priceText = isSoldOut ? 'Sold out' : formatCents(product.priceCents);
  return (
    <Card
      aria-label={`${product.name}, ${priceText}`}
      onPress={() => onSelect(product.id)}
      style={[styles.card, { width }]}
    >
      <ProductImage url={product.images[0]} aspectRatio={1.12} isDimmed={isSoldOut} />
      <View style={styles.text}>
        <AppText variant="label">{product.name}</AppText>
        <AppText variant="cardTitle" color={isSoldOut ? 'secondaryText' : 'text'}>
          {priceText}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  text: { flexGrow: 1, gap: 2, justifyContent: 'space-between', padding: SPACING.xs },
});

export default memoizeByValue(ProductCard);
