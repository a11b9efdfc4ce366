export const useSymptomListPrefetch = () => {};
