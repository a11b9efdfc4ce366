import { apiClient } from './client';
import { fetchAllPages } from './pagination';

export const getBabyPath = (babyId) => `/babies/${encodeURIComponent(babyId)}`;

/** @returns {Promise<import('./schema').components['schemas']['BabyProfile'][]>} */
export const fetchBabies = () => fetchAllPages('/babies');

/** @returns {Promise<import('./schema').components['schemas']['BabyProfile']>} */
export const createBaby = async (baby) => {
  const response = await apiClient.post('/babies', baby);
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['BabyProfile']>} */
export const updateBaby = async ({ id, ...fields }) => {
  const response = await apiClient.patch(getBabyPath(id), fields);
  return response.data;
};

export const deleteBaby = async (babyId) => {
  await apiClient.delete(getBabyPath(babyId));
};
