import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import PagedList from '../PagedList';
import ProductCard from './ProductCard';

/** Other props go to PagedList. */
const ProductGrid = ({ onSelect, ...listProps }) => {
  const { width } = useWindowDimensions();
  const columnCount = useHasLargeText() ? 1 : 2;
  const cardWidth = (width - 2 * SPACING.lg - (columnCount - 1) * SPACING.md) / columnCount;

  const renderProduct = useCallback(
    ({ item }) => <ProductCard product={item} width={cardWidth} onSelect={onSelect} />,
    [cardWidth, onSelect],
  );

  return (
    <PagedList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      initialNumToRender={4}
      renderItem={renderProduct}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  row: { gap: SPACING.md },
});

export default ProductGrid;
