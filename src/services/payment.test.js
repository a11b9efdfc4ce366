import { initPaymentSheet, initStripe, presentPaymentSheet } from '@stripe/stripe-react-native';

import { createPaymentService } from './payment';

jest.mock('../config/environment', () => ({ STRIPE_PUBLISHABLE_KEY: 'pk_test_key' }));
jest.mock('expo-linking', () => ({ addEventListener: () => ({ remove: jest.fn() }) }));
jest.mock('@stripe/stripe-react-native', () => ({
  initStripe: jest.fn(),
  initPaymentSheet: jest.fn(async () => ({})),
  presentPaymentSheet: jest.fn(async () => ({})),
  PaymentSheet: { LinkDisplay: { NEVER: 'never' } },
  PaymentSheetError: { Canceled: 'Canceled' },
}));

const collectPayment = () => createPaymentService().collectPayment({ clientSecret: 'secret' });

beforeEach(() => jest.clearAllMocks());

test('creating the service does not start Stripe', () => {
  createPaymentService();

  expect(initStripe).not.toHaveBeenCalled();
});

test('the sheet receives the order’s client secret', async () => {
  await collectPayment();

  expect(initPaymentSheet).toHaveBeenCalledWith(
    expect.objectContaining({ paymentIntentClientSecret: 'secret' }),
  );
});

test.each([
  [{}, 'submitted'],
  [{ error: { code: 'Canceled' } }, 'dismissed'],
  [{ error: { code: 'Failed' } }, 'failed'],
  [{ error: { code: 'Timeout' } }, 'failed'],
])('the sheet result %j is %s', async (sheetResult, expected) => {
  presentPaymentSheet.mockResolvedValueOnce(sheetResult);

  expect(await collectPayment()).toBe(expected);
});

test('a sheet that fails to load is not presented', async () => {
  initPaymentSheet.mockResolvedValueOnce({ error: { code: 'Failed' } });

  expect(await collectPayment()).toBe('failed');
  expect(presentPaymentSheet).not.toHaveBeenCalled();
});
