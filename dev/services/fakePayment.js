import { apiClient } from '../../src/api/client';

/** `collectPayment` opens FakePaymentSheet. Set `isAvailable` to false for a build with no key. */
export const createFakePaymentService = () => {
  const listeners = new Set();
  let request = null;

  const setRequest = (nextRequest) => {
    request = nextRequest;
    listeners.forEach((listener) => listener());
  };

  const closeSheet = (result) => {
    request?.resolve(result);
    setRequest(null);
  };

  return {
    isAvailable: true,
    collectPayment: (payment) => new Promise((resolve) => setRequest({ ...payment, resolve })),

    getRequest: () => request,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dismissSheet: () => closeSheet('dismissed'),
    submitCard: async (cardNumber) => {
      const { clientSecret } = request;
      const response = await apiClient.post('/dev/charges', { clientSecret, cardNumber });
      closeSheet(response.data.status === 'succeeded' ? 'submitted' : 'failed');
    },
  };
};
