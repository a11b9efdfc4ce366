import { LOW_STOCK_THRESHOLD, MAX_LINE_QUANTITY } from '../constants/store';
import { formatCents } from './money';

/** Names a cart or order line: "Silicone bib (Mint)". */
export const formatLineTitle = ({ name, variantLabel }) => `${name} (${variantLabel})`;

export const formatShippingAddress = ({ name, line1, line2, city, state, zip }) =>
  [name, line1, line2, `${city}, ${state} ${zip}`].filter(Boolean).join('\n');

/** Returns the props of a Badge. */
export const describeStock = (stock) => {
  if (stock === 0) return { label: 'Sold out', icon: 'cancel', tone: 'neutral' };
  if (stock > LOW_STOCK_THRESHOLD) return { label: 'In stock', icon: 'check', tone: 'success' };
  return { label: `Only ${stock} left`, icon: 'alert-circle-outline', tone: 'warning' };
};

export const describeQuantityLimit = (stock) => {
  if (stock === 0) return 'Sold out';
  return stock >= MAX_LINE_QUANTITY
    ? `Limit of ${MAX_LINE_QUANTITY} per order`
    : `We have only ${stock} in stock`;
};

const STATUS_MESSAGES = {
  pending_payment:
    'We haven’t confirmed a payment yet. An unpaid order is cancelled after 30 minutes.',
  paid: 'We’re packing your order, and we’ll email you when it ships.',
  shipped: 'Your order is on its way.',
  delivered: 'Your order has arrived.',
  cancelled: 'You haven’t been charged for this order.',
  failed: 'The card was declined, so you haven’t been charged.',
};

export const describeOrderStatus = ({ status, refundStatus, totalCents }) => {
  const total = formatCents(totalCents);
  if (refundStatus === 'pending') {
    return `We’re refunding ${total} to your card, and we’ll email you when it’s done.`;
  }
  if (refundStatus === 'refunded') {
    return `We’ve refunded ${total}. Your bank may take 5 to 10 business days to show it.`;
  }
  return STATUS_MESSAGES[status];
};
