import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { fetchDrug, fetchDrugs, fetchInteractions } from '../api/drugs';
import { PAGINATION_OPTIONS } from '../api/pagination';
import { MIN_INTERACTION_DRUG_COUNT } from '../constants/interactions';
import { useDebouncedValue } from './useDebouncedValue';

export const drugKeys = {
  collection: (collection) => ['drugs', 'collection', collection],
  search: (searchText) => ['drugs', 'search', searchText],
  detail: (rxcui) => ['drugs', 'detail', rxcui],
  interactions: (rxcuis) => ['drugs', 'interactions', rxcuis],
};

export const useDrugCollectionQuery = (collection) =>
  useInfiniteQuery({
    queryKey: drugKeys.collection(collection),
    queryFn: ({ pageParam, signal }) => fetchDrugs({ collection, page: pageParam }, signal),
    ...PAGINATION_OPTIONS,
  });

/** Debounces `text`. The data is the list of matches, best first. */
export const useDrugSearchQuery = (text) => {
  const searchText = useDebouncedValue(text.trim());
  return useQuery({
    queryKey: drugKeys.search(searchText),
    queryFn: async ({ signal }) => (await fetchDrugs({ q: searchText }, signal)).results,
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
  });
};

export const getDrugQueryOptions = (rxcui) => ({
  queryKey: drugKeys.detail(rxcui),
  queryFn: () => fetchDrug(rxcui),
});

export const useDrugQuery = (rxcui) =>
  useQuery({ ...getDrugQueryOptions(rxcui), enabled: Boolean(rxcui) });

/** Ignores repeated rxcuis, and is disabled while fewer than two remain. */
export const getInteractionsQueryOptions = (rxcuis) => {
  const distinctRxcuis = [...new Set(rxcuis)].sort();
  return {
    queryKey: drugKeys.interactions(distinctRxcuis),
    queryFn: ({ signal }) => fetchInteractions(distinctRxcuis, signal),
    enabled: distinctRxcuis.length >= MIN_INTERACTION_DRUG_COUNT,
  };
};

export const useInteractionsQuery = (rxcuis) => useQuery(getInteractionsQueryOptions(rxcuis));
