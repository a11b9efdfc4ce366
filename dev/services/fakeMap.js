export const createFakeMapService = () => ({});
