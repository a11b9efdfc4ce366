/** Options for a useInfiniteQuery over `{results, next}`. `pageParam` is the `page` parameter. */
export const PAGINATION_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: (lastPage, pages) => (lastPage.next ? pages.length + 1 : null),
};

export const flattenPages = (data) => data.pages.flatMap((page) => page.results);

/** Calls `fetchPage(page)` until a page has no `next`, and returns all rows. */
export const fetchAllPages = async (fetchPage) => {
  const pages = [await fetchPage(1)];
  while (pages.at(-1).next) pages.push(await fetchPage(pages.length + 1));
  return flattenPages({ pages });
};
