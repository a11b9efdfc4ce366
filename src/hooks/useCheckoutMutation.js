import { useIsMutating, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ApiError } from '../api/errors';
import { abandonOrder, confirmOrder, placeOrder } from '../api/orders';
import { useServices } from '../context/ServicesContext';
import { calculateTotalCents } from '../utils/cart';
import { applyOrderOutcome, resolvePendingOrder, setPendingOrderId } from './pendingOrder';
import { refetchProducts } from './products';

const MUTATION_KEY = ['checkout'];

const UNAVAILABLE_MESSAGE =
  'The store isn’t taking payments right now. Your cart is saved for later.';
const DECLINED_MESSAGE = 'Your card was declined. You weren’t charged, so try another card.';
const INCOMPLETE_MESSAGE =
  'The payment didn’t go through, and you haven’t been charged. Please try again.';

const createRefusal = (message) => new ApiError({ kind: 'refused', message });

const placePendingOrder = async ({ lines, shipTo }) => {
  const id = randomUUID();
  setPendingOrderId(id);
  try {
    return await placeOrder({
      id,
      lines: lines.map(({ variantId, qty }) => ({ variantId, qty })),
      shipTo,
      expectedTotalCents: calculateTotalCents(lines),
    });
  } catch (error) {
    // After any other error the order may exist, and usePendingOrderSync resolves it.
    if (error.kind === 'refused') setPendingOrderId(null);
    throw error;
  }
};

const runCheckout = async (payment, cart) => {
  if (!payment.isAvailable) throw createRefusal(UNAVAILABLE_MESSAGE);
  const earlierOrder = await resolvePendingOrder();
  if (earlierOrder && !['cancelled', 'failed'].includes(earlierOrder.status)) return earlierOrder;

  const { clientSecret, ...placedOrder } = await placePendingOrder(cart);
  const result = await payment.collectPayment({
    clientSecret,
    amountCents: placedOrder.totalCents,
  });
  // A failed confirmation must not read as a failed payment. usePendingOrderSync retries it.
  const order =
    result === 'submitted'
      ? await confirmOrder(placedOrder.id).catch(() => placedOrder)
      : await abandonOrder(placedOrder.id);
  applyOrderOutcome(order);

  if (order.status === 'failed') throw createRefusal(DECLINED_MESSAGE);
  if (order.status === 'cancelled' && result !== 'dismissed') {
    throw createRefusal(INCOMPLETE_MESSAGE);
  }
  return order;
};

/**
 * Takes `{ lines, shipTo }`. Resolves to an order that is paid, still being confirmed, or
 * cancelled because the caregiver closed the payment sheet.
 */
export const useCheckoutMutation = () => {
  const { payment } = useServices();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (cart) => runCheckout(payment, cart),
    onError: (error) => {
      if (error.code === 'cart_changed') refetchProducts();
    },
  });
};

export const useIsCheckingOut = () => useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
