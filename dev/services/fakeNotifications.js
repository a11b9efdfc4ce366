export const createFakeNotificationService = () => ({ cancelAll: async () => {} });
