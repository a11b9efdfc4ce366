export const useUnsentDoseCount = () => 0;
