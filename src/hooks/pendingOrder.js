// The order whose payment outcome this phone does not know yet. Its id is stored before the order
// is sent, so that neither a lost response nor a terminated app can lead to a second charge.
import { abandonOrder } from '../api/orders';
import { PAID_STATUSES } from '../constants/store';
import { PERSIST_FOR_USER } from '../services/queryPersistence';
import { subtractLines } from '../utils/cart';
import { updateCart } from './cart';
import { cacheOrder } from './orders';
import { getStoredValue, setStoredValue, useStoredValue } from './useStoredValue';

const PENDING_ORDER_ID = {
  name: 'pending-order-id',
  defaultValue: null,
  persistence: PERSIST_FOR_USER,
};

export const usePendingOrderId = () => useStoredValue(PENDING_ORDER_ID)[0];

export const setPendingOrderId = (orderId) => setStoredValue(PENDING_ORDER_ID, orderId);

/** Removes a paid order's units from the cart, at most once. */
export const applyOrderOutcome = (order) => {
  if (order.id !== getStoredValue(PENDING_ORDER_ID)) return;
  cacheOrder(order);
  if (order.status === 'pending_payment') return;
  if (PAID_STATUSES.includes(order.status)) {
    updateCart((lines) => subtractLines(lines, order.lines));
  }
  setPendingOrderId(null);
};

/** Cancels the pending order unless it was paid. Returns that order, or null if there is none. */
export const resolvePendingOrder = async () => {
  const orderId = getStoredValue(PENDING_ORDER_ID);
  if (!orderId) return null;
  try {
    const order = await abandonOrder(orderId);
    applyOrderOutcome(order);
    return order;
  } catch (error) {
    if (error.code !== 'not_found') throw error;
    if (orderId === getStoredValue(PENDING_ORDER_ID)) setPendingOrderId(null);
    return null;
  }
};
