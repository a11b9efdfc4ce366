import { apiClient } from './client';
import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{ babyId: string, from: string, to: string }} DateRange */

/** @type {(dateRange: DateRange) => Promise<Schemas['DoseEvent'][]>} */
export const fetchDoseEvents = (dateRange) => fetchAllPages('/dose-events', dateRange);

/** @type {(dateRange: DateRange) => Promise<Schemas['DoseRecord'][]>} */
export const fetchDoseRecords = (dateRange) => fetchAllPages('/dose-records', dateRange);

/** @param {Schemas['NewDoseRecordRequest']} record */
export const createDoseRecord = async (record) => {
  await apiClient.post('/dose-records', record);
};

export const voidDoseRecord = async (recordId) => {
  await apiClient.delete(`/dose-records/${encodeURIComponent(recordId)}`);
};
