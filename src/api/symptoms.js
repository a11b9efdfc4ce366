import { apiClient } from './client';

/**
 * Without `text` and `ageBand`, returns every symptom.
 * @returns {Promise<import('./schema').components['schemas']['Symptom'][]>}
 */
export const fetchSymptoms = async ({ ageBand, text, signal } = {}) => {
  // This response is cacheable, and iOS stores the request's headers on disk with it.
  const options = { params: { ageBand, q: text }, signal, isAnonymous: true };
  const response = await apiClient.get('/symptoms', options);
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['SymptomCheck']>} */
export const checkSymptoms = async ({ ageBand, symptomIds, signal }) => {
  const response = await apiClient.post('/symptom-checks', { ageBand, symptomIds }, { signal });
  return response.data;
};
