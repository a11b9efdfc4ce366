export const createFakeBackgroundTaskService = () => ({});
