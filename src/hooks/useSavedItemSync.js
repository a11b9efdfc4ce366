export const useSavedItemSync = () => {};
