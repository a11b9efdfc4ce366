export const createFakePdfService = () => ({});
