export const MAX_LINE_QUANTITY = 10;
export const MAX_LINE_COUNT = 30;
export const LOW_STOCK_THRESHOLD = 5;

export const CHECKOUT_SIGN_IN_REASON = 'Sign in to pay and follow your order. Your cart is saved.';

export const PAID_STATUSES = ['paid', 'shipped', 'delivered'];
export const FINAL_STATUSES = ['delivered', 'cancelled', 'failed'];

export const ORDER_STATUSES = {
  pending_payment: { label: 'Awaiting payment', icon: 'clock-outline', tone: 'warning' },
  paid: { label: 'Paid', icon: 'package-variant-closed', tone: 'primary' },
  shipped: { label: 'Shipped', icon: 'truck', tone: 'tertiary' },
  delivered: { label: 'Delivered', icon: 'check-circle', tone: 'success' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'neutral' },
  failed: { label: 'Payment failed', icon: 'credit-card-off', tone: 'danger' },
};
