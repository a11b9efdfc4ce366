import { apiClient } from './client';
import { fetchAllPages } from './pagination';

/** @returns {Promise<import('./schema').components['schemas']['BabyProfile'][]>} */
export const fetchBabies = () =>
  fetchAllPages(async (page) => {
    const response = await apiClient.get('/babies', { params: { page } });
    return response.data;
  });
