export const createFakePhotoService = () => ({ clearCache: async () => {} });
