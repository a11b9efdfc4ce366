import { apiClient } from './client';

/** Options for a useInfiniteQuery over `{results, next}`. `pageParam` is the `page` parameter. */
export const PAGINATION_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: (lastPage, pages) => (lastPage.next ? pages.length + 1 : null),
};

export const flattenPages = (data) => data.pages.flatMap((page) => page.results);

/** Requests `path` until a page has no `next`, and returns all rows. */
export const fetchAllPages = async (path, params, signal) => {
  const pages = [];
  do {
    const page = pages.length + 1;
    const response = await apiClient.get(path, { params: { ...params, page }, signal });
    pages.push(response.data);
  } while (pages.at(-1).next);
  return flattenPages({ pages });
};
