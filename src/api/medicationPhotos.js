import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Medication']} Medication */

const getPhotoPath = (medicationId) => `/medications/${encodeURIComponent(medicationId)}/photo`;

/** @returns {Promise<Medication>} */
export const uploadMedicationPhoto = async (medicationId, file) => {
  const body = new FormData();
  body.append('photo', file);
  const response = await apiClient.putForm(getPhotoPath(medicationId), body);
  return response.data;
};

/** @returns {Promise<Medication>} */
export const deleteMedicationPhoto = async (medicationId) => {
  const response = await apiClient.delete(getPhotoPath(medicationId));
  return response.data;
};
