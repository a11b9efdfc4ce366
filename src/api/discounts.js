import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['DiscountOption'][]>} */
export const fetchDiscountOptions = async (rxcui) => {
  const response = await apiClient.get('/discounts/options', { params: { rxcui } });
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['DiscountOfferPage']>} */
export const fetchDiscounts = async (params, signal) => {
  const response = await apiClient.get('/discounts', { params, signal });
  return response.data;
};
