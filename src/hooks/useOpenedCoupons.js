import { PERSIST_FOR_DEVICE } from '../services/queryPersistence';
import { getCalendarDate } from '../utils/dateFormat';
import { useCurrentTime } from './useCurrentTime';
import { getStoredValue, setStoredValue, useStoredValue } from './useStoredValue';

const MAX_COUPON_COUNT = 100;
// Each coupon is a row of GET /discounts with a `drugName`. The last one opened comes first.
const OPENED_COUPONS = { name: 'openedCoupons', defaultValue: [], persistence: PERSIST_FOR_DEVICE };

const filterUnexpired = (coupons, currentTime) =>
  coupons.filter((coupon) => coupon.validUntil >= getCalendarDate(currentTime));

const listOtherCoupons = (coupon) =>
  filterUnexpired(getStoredValue(OPENED_COUPONS), new Date()).filter(({ id }) => id !== coupon.id);

export const storeCoupon = (coupon) =>
  setStoredValue(OPENED_COUPONS, [coupon, ...listOtherCoupons(coupon)].slice(0, MAX_COUPON_COUNT));

export const removeCoupon = (coupon) => setStoredValue(OPENED_COUPONS, listOtherCoupons(coupon));

/** Returns the coupons that were opened on this phone and have not expired. */
export const useOpenedCoupons = () => {
  const [coupons] = useStoredValue(OPENED_COUPONS);
  return filterUnexpired(coupons, useCurrentTime());
};
