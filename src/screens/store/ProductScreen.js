import { useState } from 'react';

import Card from '../../components/Card';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import Skeleton from '../../components/Skeleton';
import SkeletonBlock from '../../components/SkeletonBlock';
import ProductDetails from '../../components/store/ProductDetails';
import { useProductQuery } from '../../hooks/products';
import AddToCartBar from './AddToCartBar';
import CartButton from './CartButton';

const SKELETON = (
  <Skeleton>
    <Card>
      <SkeletonBlock height={256} />
      <SkeletonBlock width="70%" height={22} />
      <SkeletonBlock width="30%" height={28} />
    </Card>
  </Skeleton>
);

const selectVariant = (variants, variantId) =>
  variants.find((variant) => variant.id === variantId) ??
  variants.find((variant) => variant.stock > 0) ??
  variants[0];

const ProductScreen = ({ route }) => {
  const query = useProductQuery(route.params.productId);
  const [variantId, setVariantId] = useState(null);
  const product = query.error?.code === 'not_found' ? undefined : query.data;
  const variant = product && selectVariant(product.variants, variantId);

  return (
    <Screen
      title="Product"
      actions={<CartButton />}
      footer={variant && <AddToCartBar key={variant.id} product={product} variant={variant} />}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {() => (
          <ScreenScrollView onRefresh={query.refetch}>
            <ProductDetails product={product} variant={variant} onSelectVariant={setVariantId} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

export default ProductScreen;
