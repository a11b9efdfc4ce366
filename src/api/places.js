import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['LocationResolution']>} */
export const resolveLocation = async (text) => {
  const response = await apiClient.get('/locations', { params: { q: text } });
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['PlacePage']>} */
export const fetchPlaces = async (params, signal) => {
  const response = await apiClient.get('/places', { params, signal });
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['Place']>} */
export const fetchPlace = async (placeId) => {
  const response = await apiClient.get(`/places/${encodeURIComponent(placeId)}`);
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['NearbyPlace'][]>} */
export const fetchEmergencyRooms = async (params, signal) => {
  const response = await apiClient.get('/emergency-rooms', { params, signal });
  return response.data;
};
