import { apiClient } from './client';

/**
 * `params` is `{ q, tag, conditionId, page }`, each optional.
 * @returns {Promise<import('./schema').components['schemas']['PaginatedArticleSummaryList']>}
 */
export const fetchArticles = async (params, signal) => {
  const response = await apiClient.get('/articles', { params, signal });
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['Article']>} */
export const fetchArticle = async (articleId) => {
  const response = await apiClient.get(`/articles/${encodeURIComponent(articleId)}`);
  return response.data;
};
