import { apiClient } from './client';
import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']['Medication']} Medication */

const getMedicationPath = (medicationId) => `/medications/${encodeURIComponent(medicationId)}`;

/** @returns {Promise<Medication[]>} */
export const fetchMedications = (babyId) => fetchAllPages('/medications', { babyId });

/** @returns {Promise<Medication>} */
export const updateMedication = async ({ id, ...changes }) => {
  const response = await apiClient.patch(getMedicationPath(id), changes);
  return response.data;
};

/**
 * @param {import('./schema').components['schemas']['NewMedicationRequest']} medication
 * @returns {Promise<Medication>}
 */
export const createMedication = async (medication) => {
  const response = await apiClient.post('/medications', medication);
  // Status 200 means that an earlier attempt created the row. The input may have changed since.
  return response.status === 200 ? updateMedication(medication) : response.data;
};

export const deleteMedication = async (medicationId) => {
  await apiClient.delete(getMedicationPath(medicationId));
};

/** @returns {Promise<import('./schema').components['schemas']['PaginatedDoseHistoryEntryList']>} */
export const fetchMedicationHistory = async (medicationId, page) => {
  const response = await apiClient.get(`${getMedicationPath(medicationId)}/history`, {
    params: { page },
  });
  return response.data;
};
