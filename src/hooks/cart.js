import { PERSIST_FOR_DEVICE } from '../services/queryPersistence';
import { getStoredValue, setStoredValue, useStoredValue } from './useStoredValue';

const CART_LINES = { name: 'cart-lines', defaultValue: [], persistence: PERSIST_FOR_DEVICE };

export const useCartLines = () => useStoredValue(CART_LINES)[0];

/** `getNextLines` receives the current lines. */
export const updateCart = (getNextLines) =>
  setStoredValue(CART_LINES, getNextLines(getStoredValue(CART_LINES)));
