import { apiClient } from './client';
import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

const getEntryPath = (entryId) => `/health-log-entries/${encodeURIComponent(entryId)}`;

/** @returns {Promise<Schemas['HealthLogEntry'][]>} */
export const fetchHealthLogEntries = (babyId) => fetchAllPages('/health-log-entries', { babyId });

/** @param {Schemas['NewHealthLogEntryRequest']} entry */
export const createHealthLogEntry = async (entry) => {
  await apiClient.post('/health-log-entries', entry);
};

export const deleteHealthLogEntry = async (entryId) => {
  await apiClient.delete(getEntryPath(entryId));
};

export const restoreHealthLogEntry = async (entryId) => {
  await apiClient.post(`${getEntryPath(entryId)}/restore`);
};
