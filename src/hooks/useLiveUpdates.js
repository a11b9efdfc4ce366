export const useLiveUpdates = () => {};
