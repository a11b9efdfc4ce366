export const createBackgroundTaskService = () => ({});
