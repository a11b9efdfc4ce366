import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { checkSymptoms, fetchSymptoms } from '../api/symptoms';
import { PERSIST_FOR_DEVICE } from '../services/queryPersistence';

const LIST_STALE_TIME_MS = 60 * 60 * 1000;

export const symptomKeys = {
  list: ['symptoms', 'list'],
  search: (ageBand, text) => ['symptoms', 'search', ageBand, text],
  check: (ageBand, symptomIds) => ['symptoms', 'check', ageBand, symptomIds],
};

/** Every symptom with the red flags of all age bands, kept on the device. */
export const useSymptomListQuery = () =>
  useQuery({
    queryKey: symptomKeys.list,
    queryFn: () => fetchSymptoms(),
    staleTime: LIST_STALE_TIME_MS,
    ...PERSIST_FOR_DEVICE,
  });

export const useSymptomSearchQuery = ({ ageBand, text }) =>
  useQuery({
    queryKey: symptomKeys.search(ageBand, text),
    queryFn: ({ signal }) => fetchSymptoms({ ageBand, text, signal }),
    placeholderData: keepPreviousData,
  });

export const useSymptomCheckQuery = ({ ageBand, symptomIds }) =>
  useQuery({
    queryKey: symptomKeys.check(ageBand, symptomIds),
    queryFn: ({ signal }) => checkSymptoms({ ageBand, symptomIds, signal }),
    enabled: symptomIds.length > 0,
  });
