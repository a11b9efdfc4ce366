export const createPaymentService = () => ({});
