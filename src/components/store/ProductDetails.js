import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatCents } from '../../utils/money';
import { describeStock } from '../../utils/storeText';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ChoiceChips from '../ChoiceChips';
import SectionHeader from '../SectionHeader';
import ProductGallery from './ProductGallery';
import SplitRow from './SplitRow';

const createOption = ({ id, label, stock }) => ({
  value: id,
  label: joinDetails(label, stock === 0 && 'Sold out'),
});

/** `variant` is undefined for a product without variants. */
const ProductDetails = ({ product, variant, onSelectVariant }) => (
  <>
    <Card style={styles.summaryCard}>
      <ProductGallery urls={product.images} />
      <View style={styles.summary}>
        <View>
          <AppText role="heading" variant="heading">
            {product.name}
          </AppText>
          {product.variants.length === 1 && <AppText variant="secondary">{variant.label}</AppText>}
        </View>
        <SplitRow>
          <AppText variant="title">{formatCents(product.priceCents)}</AppText>
          <Badge {...describeStock(variant?.stock ?? 0)} style={styles.badge} />
        </SplitRow>
        {product.variants.length > 1 && (
          <ChoiceChips
            label="Options"
            options={product.variants.map(createOption)}
            value={variant.id}
            onChange={onSelectVariant}
          />
        )}
      </View>
    </Card>
    {product.description ? (
      <Card>
        <SectionHeader title="About this item" />
        <AppText>{product.description}</AppText>
      </Card>
    ) : null}
  </>
);

const styles = StyleSheet.create({
  summaryCard: { gap: SPACING.xs, padding: SPACING.sm },
  summary: { gap: SPACING.sm, padding: SPACING.sm },
  badge: { alignSelf: 'center' },
});

export default ProductDetails;
