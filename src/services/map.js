export const createMapService = () => ({});
