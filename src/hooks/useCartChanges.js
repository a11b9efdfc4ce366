import { applyCartChanges, listCartChanges } from '../utils/cart';
import { updateCart } from './cart';
import { usePendingOrderId } from './pendingOrder';
import { useAvailabilityQuery } from './products';

/** Compares `lines` with current prices and stock. The cart changes only through `applyChanges`. */
export const useCartChanges = (lines) => {
  // A pending order reserves the cart's own units, which would then appear to be sold out.
  const hasPendingOrder = usePendingOrderId() !== null;
  const query = useAvailabilityQuery(hasPendingOrder ? [] : lines.map((line) => line.variantId));
  return {
    query,
    changes: query.data ? listCartChanges(lines, query.data) : [],
    applyChanges: () => updateCart(() => applyCartChanges(lines, query.data)),
  };
};
