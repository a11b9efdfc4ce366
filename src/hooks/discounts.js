import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { fetchDiscountOptions, fetchDiscounts } from '../api/discounts';
import { PAGINATION_OPTIONS } from '../api/pagination';

export const discountKeys = {
  options: (rxcui) => ['discounts', 'options', rxcui],
  search: (search) => ['discounts', 'search', search],
};

export const useDiscountOptionsQuery = (rxcui) =>
  useQuery({
    queryKey: discountKeys.options(rxcui),
    queryFn: () => fetchDiscountOptions(rxcui),
    enabled: Boolean(rxcui),
  });

/** `search` is `{ rxcui, strength, quantity, lat, lng, radiusKm }`. */
export const useDiscountsQuery = (search) =>
  useInfiniteQuery({
    queryKey: discountKeys.search(search),
    queryFn: ({ pageParam, signal }) => fetchDiscounts({ ...search, page: pageParam }, signal),
    ...PAGINATION_OPTIONS,
  });
