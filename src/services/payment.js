import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheet,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import * as Linking from 'expo-linking';

import { STRIPE_PUBLISHABLE_KEY } from '../config/environment';
import { APP_URL_PREFIX } from './links';

const RETURN_URL = `${APP_URL_PREFIX}stripe-redirect`;

// Closes the sheet before the server cancels the unpaid order, which it does after 30 minutes.
const SHEET_TIMEOUT_MS = 25 * 60 * 1000;

/** Resolves to `submitted`, `dismissed` or `failed`. Only the server can tell if it was paid. */
const collectPayment = async ({ clientSecret }) => {
  await initStripe({ publishableKey: STRIPE_PUBLISHABLE_KEY });
  const { error: setupError } = await initPaymentSheet({
    merchantDisplayName: 'Tendling',
    paymentIntentClientSecret: clientSecret,
    defaultBillingDetails: { address: { country: 'US' } },
    link: { display: PaymentSheet.LinkDisplay.NEVER },
    returnURL: RETURN_URL,
  });
  if (setupError) return 'failed';
  // A bank's verification page redirects to RETURN_URL, and the SDK then closes that page.
  const subscription = Linking.addEventListener('url', ({ url }) => handleURLCallback(url));
  const { error } = await presentPaymentSheet({ timeout: SHEET_TIMEOUT_MS });
  subscription.remove();
  if (!error) return 'submitted';
  return error.code === PaymentSheetError.Canceled ? 'dismissed' : 'failed';
};

/** The Stripe SDK starts with the first payment, so that browsing never contacts Stripe. */
export const createPaymentService = () => ({
  isAvailable: Boolean(STRIPE_PUBLISHABLE_KEY),
  collectPayment,
});
