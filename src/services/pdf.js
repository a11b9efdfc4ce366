export const createPdfService = () => ({});
