import { useSymptomListQuery } from './symptoms';

/** Stores the symptom list at launch, so that the emergency banner later works offline. */
export const useSymptomListPrefetch = () => {
  useSymptomListQuery();
};
