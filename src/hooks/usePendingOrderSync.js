export const usePendingOrderSync = () => {};
