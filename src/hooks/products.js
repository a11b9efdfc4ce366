import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { flattenPages, PAGINATION_OPTIONS } from '../api/pagination';
import {
  fetchAvailability,
  fetchProduct,
  fetchProductCategories,
  fetchProducts,
} from '../api/products';
import { queryClient } from '../services/queryClient';

export const productKeys = {
  all: ['products'],
  categories: ['products', 'categories'],
  lists: ['products', 'list'],
  detail: (productId) => ['products', 'detail', productId],
  availability: ['products', 'availability'],
};

export const refetchProducts = () => queryClient.invalidateQueries({ queryKey: productKeys.all });

export const useProductCategoriesQuery = () =>
  useQuery({ queryKey: productKeys.categories, queryFn: fetchProductCategories });

/** `filters` is `{ categoryId, searchText }`. */
export const useProductsQuery = (filters) =>
  useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: [...productKeys.lists, filters],
    queryFn: ({ pageParam, signal }) => fetchProducts({ ...filters, page: pageParam, signal }),
    placeholderData: keepPreviousData,
  });

const findListedProduct = (productId) =>
  queryClient
    .getQueriesData({ queryKey: productKeys.lists, type: 'active' })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((product) => product.id === productId);

export const useProductQuery = (productId) =>
  useQuery({
    queryKey: productKeys.detail(productId),
    queryFn: () => fetchProduct(productId),
    initialData: () => findListedProduct(productId),
    staleTime: 0,
  });

/** The result is not cached, because an outdated price would be reported as a change. */
export const useAvailabilityQuery = (variantIds) =>
  useQuery({
    queryKey: [...productKeys.availability, variantIds],
    queryFn: () => fetchAvailability(variantIds),
    enabled: variantIds.length > 0,
    staleTime: 0,
    gcTime: 0,
  });
