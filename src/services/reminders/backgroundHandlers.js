export const registerBackgroundHandlers = () => {};
