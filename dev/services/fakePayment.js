export const createFakePaymentService = () => ({});
