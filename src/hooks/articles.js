import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { fetchArticle, fetchArticles } from '../api/articles';
import { PAGINATION_OPTIONS } from '../api/pagination';

export const articleKeys = {
  list: (filters) => ['articles', 'list', filters],
  forCondition: (conditionId) => ['articles', 'condition', conditionId],
  detail: (articleId) => ['articles', 'detail', articleId],
};

export const getArticleQueryOptions = (articleId) => ({
  queryKey: articleKeys.detail(articleId),
  queryFn: () => fetchArticle(articleId),
});

export const useArticleQuery = (articleId) => useQuery(getArticleQueryOptions(articleId));

/** `tag` is null for every tag. */
export const useArticleListQuery = ({ text, tag }) =>
  useInfiniteQuery({
    queryKey: articleKeys.list({ text, tag }),
    queryFn: ({ pageParam, signal }) => fetchArticles({ q: text, tag, page: pageParam }, signal),
    placeholderData: keepPreviousData,
    ...PAGINATION_OPTIONS,
  });

export const useConditionArticlesQuery = (conditionId) =>
  useQuery({
    queryKey: articleKeys.forCondition(conditionId),
    queryFn: async ({ signal }) => (await fetchArticles({ conditionId }, signal)).results,
  });
