import { apiClient } from './client';

/**
 * `params` is `{ q }` for a search, or `{ collection, page }` for a list.
 * @returns {Promise<import('./schema').components['schemas']['PaginatedDrugRowList']>}
 */
export const fetchDrugs = async (params, signal) => {
  const response = await apiClient.get('/drugs', { params, signal });
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['Drug']>} */
export const fetchDrug = async (rxcui) => {
  const response = await apiClient.get(`/drugs/${encodeURIComponent(rxcui)}`);
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['Interaction'][]>} */
export const fetchInteractions = async (rxcuis, signal) => {
  const response = await apiClient.post('/interactions', { rxcuis }, { signal });
  return response.data;
};
