import { apiClient } from './client';

/**
 * One page holds the maximum number of items, newest first.
 * @returns {Promise<import('./schema').components['schemas']['SavedItem'][]>}
 */
export const fetchSavedItems = async () => {
  const response = await apiClient.get('/saved-items');
  return response.data.results;
};

/** @returns {Promise<import('./schema').components['schemas']['SavedItem']>} */
export const createSavedItem = async ({ type, refId }) => {
  const response = await apiClient.post('/saved-items', { type, refId });
  return response.data;
};

/** Also succeeds when another device has already deleted the item. */
export const deleteSavedItem = async (itemId) => {
  try {
    await apiClient.delete(`/saved-items/${itemId}`);
  } catch (error) {
    if (error.code !== 'not_found') throw error;
  }
};
