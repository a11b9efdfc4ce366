import { apiClient } from './client';
import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{ babyId: string, from: string, to: string }} DateRange */

const fetchDateRange = (path, dateRange) =>
  fetchAllPages(async (page) => {
    const response = await apiClient.get(path, { params: { ...dateRange, page } });
    return response.data;
  });

/** @type {(dateRange: DateRange) => Promise<Schemas['DoseEvent'][]>} */
export const fetchDoseEvents = (dateRange) => fetchDateRange('/dose-events', dateRange);

/** @type {(dateRange: DateRange) => Promise<Schemas['DoseRecord'][]>} */
export const fetchDoseRecords = (dateRange) => fetchDateRange('/dose-records', dateRange);

/** @param {Schemas['NewDoseRecordRequest']} record */
export const createDoseRecord = async (record) => {
  await apiClient.post('/dose-records', record);
};

export const voidDoseRecord = async (recordId) => {
  await apiClient.delete(`/dose-records/${encodeURIComponent(recordId)}`);
};
