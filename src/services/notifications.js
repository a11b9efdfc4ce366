export const createNotificationService = () => ({ cancelAll: async () => {} });
