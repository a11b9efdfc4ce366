import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import ChoiceChips from '../../components/ChoiceChips';
import QueryView from '../../components/QueryView';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import StatePanel from '../../components/StatePanel';
import ProductGrid from '../../components/store/ProductGrid';
import ProductGridSkeleton from '../../components/store/ProductGridSkeleton';
import { refetchProducts, useProductCategoriesQuery, useProductsQuery } from '../../hooks/products';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useScrollReset } from '../../hooks/useScrollReset';
import CartButton from './CartButton';

const ALL_CATEGORIES_OPTION = { value: null, label: 'All' };

const StoreTabScreen = ({ navigation }) => {
  const [typedText, setTypedText] = useState('');
  const [categoryId, setCategoryId] = useState(null);
  const searchText = useDebouncedValue(typedText.trim());
  const { data: categories = [] } = useProductCategoriesQuery();
  // Retry and pull to refresh also reload the categories.
  const query = { ...useProductsQuery({ categoryId, searchText }), refetch: refetchProducts };
  const scrollRef = useScrollReset(`${categoryId}:${searchText}`);
  useScrollToTop(scrollRef);
  const categoryOptions = categories.map(({ id, name }) => ({ value: id, label: name }));

  const openProduct = useCallback(
    (productId) => navigation.navigate('Product', { productId }),
    [navigation],
  );

  // A new search covers the whole store, and a category then narrows its results.
  const changeSearch = (text) => {
    setTypedText(text);
    setCategoryId(null);
  };

  const emptyPanel =
    searchText || categoryId ? (
      <StatePanel
        illustration="search"
        title="No products found"
        message="Try another word or category."
        action={{ label: 'Show all products', onPress: () => changeSearch('') }}
      />
    ) : (
      <StatePanel
        illustration="bag"
        title="Nothing for sale yet"
        message="Please check back soon."
        action={{ label: 'Refresh', icon: 'refresh', onPress: refetchProducts }}
      />
    );

  return (
    <Screen
      isTabRoot
      title="Store"
      actions={
        <>
          <RoundButton
            icon="receipt-text"
            label="Orders"
            onPress={() => navigation.navigate('Orders')}
          />
          <CartButton />
        </>
      }
      pinned={
        <>
          <SearchField label="Search the store" value={typedText} onChangeText={changeSearch} />
          {categories.length > 0 && (
            <ChoiceChips
              isScrollable
              label="Category"
              options={[ALL_CATEGORIES_OPTION, ...categoryOptions]}
              value={categoryId}
              onChange={setCategoryId}
            />
          )}
        </>
      }
    >
      <QueryView query={query} skeleton={<ProductGridSkeleton />}>
        {() => (
          <ProductGrid
            ref={scrollRef}
            query={query}
            onSelect={openProduct}
            ListEmptyComponent={query.isPlaceholderData ? <ProductGridSkeleton /> : emptyPanel}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default StoreTabScreen;
