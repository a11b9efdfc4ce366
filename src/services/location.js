export const createLocationService = () => ({});
