export const createPhotoService = () => ({ clearCache: async () => {} });
