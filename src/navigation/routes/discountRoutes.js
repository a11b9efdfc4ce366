import CouponScreen from '../../screens/discounts/CouponScreen';
import DiscountsScreen from '../../screens/discounts/DiscountsScreen';

export const discountRoutes = [
  { name: 'Discounts', component: DiscountsScreen, path: 'discounts' },
  { name: 'Coupon', component: CouponScreen, path: 'coupons/:offerId' },
];
