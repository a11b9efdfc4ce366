// On Hermes, toLocaleString builds a new formatter for each call.
const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export const formatDollars = (amount) => DOLLAR_FORMAT.format(amount);

export const formatCents = (cents) => formatDollars(cents / 100);
