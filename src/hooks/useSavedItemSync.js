import { useEffect, useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { queryClient } from '../services/queryClient';
import { pinQueries } from '../services/queryPins';
import { getSavedPageQueryOptions, useConfirmedSavedItemsQuery } from './savedItems';
import { useIsOnline } from './useIsOnline';

const MAX_PAGE_AGE_MS = 24 * 60 * 60 * 1000;

// Not staleTime: a restored query is always stale, so every launch would download every page.
const isPageCurrent = ({ queryKey }) =>
  Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) < MAX_PAGE_AGE_MS;

/** Downloads one page at a time, so that the visible screen's requests are not delayed. */
const downloadPages = async (pageQueries, signal) => {
  for (const options of pageQueries) {
    if (signal.aborted) return;
    if (!isPageCurrent(options)) await queryClient.prefetchQuery(options);
  }
};

/** Keeps the detail pages of the saved items, and no other page, in the phone's storage. */
export const useSavedItemSync = () => {
  const onError = useServices().crashReporter.reportError;
  const userId = useSession().user?.id;
  const isOnline = useIsOnline();
  const { data: items, dataUpdatedAt } = useConfirmedSavedItemsQuery();
  const pageQueries = useMemo(
    () => userId && items?.filter((item) => item.isAvailable).map(getSavedPageQueryOptions),
    [items, userId],
  );

  useEffect(() => {
    if (!pageQueries) return undefined;
    return pinQueries({ userId, queryKeys: pageQueries.map(({ queryKey }) => queryKey), onError });
  }, [onError, pageQueries, userId]);

  // With dataUpdatedAt as a dependency, each refetch of the list retries the failed downloads.
  useEffect(() => {
    if (!pageQueries || !isOnline) return undefined;
    const controller = new AbortController();
    downloadPages(pageQueries, controller.signal);
    return () => controller.abort();
  }, [dataUpdatedAt, isOnline, pageQueries]);
};
