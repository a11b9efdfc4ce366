export const useRemovedBabyCleanup = () => {};
