import CartScreen from '../../screens/store/CartScreen';
import CheckoutScreen from '../../screens/store/CheckoutScreen';
import OrderConfirmationScreen from '../../screens/store/OrderConfirmationScreen';
import OrderListScreen from '../../screens/store/OrderListScreen';
import OrderScreen from '../../screens/store/OrderScreen';
import ProductScreen from '../../screens/store/ProductScreen';
import StoreTabScreen from '../../screens/store/StoreTabScreen';

export const storeRoutes = [
  { name: 'Store', component: StoreTabScreen, path: 'store', tabIcon: 'shopping' },
  { name: 'Product', component: ProductScreen, path: 'products/:productId' },
  { name: 'Cart', component: CartScreen, path: 'cart' },
  { name: 'Checkout', component: CheckoutScreen, path: 'checkout' },
  { name: 'Orders', component: OrderListScreen, path: 'orders' },
  { name: 'Order', component: OrderScreen, path: 'orders/:orderId' },
  {
    name: 'OrderConfirmation',
    component: OrderConfirmationScreen,
    path: 'orders/:orderId/confirmation',
  },
];
