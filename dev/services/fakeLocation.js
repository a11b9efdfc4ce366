export const createFakeLocationService = () => ({});
