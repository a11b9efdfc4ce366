import AppButton from '../../components/AppButton';
import PageSkeleton from '../../components/PageSkeleton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import AddressCard from '../../components/store/AddressCard';
import LineSummaryCard from '../../components/store/LineSummaryCard';
import OrderStatusCard from '../../components/store/OrderStatusCard';
import { useCartLines } from '../../hooks/cart';
import { useOrderQuery } from '../../hooks/orders';
import { formatDate } from '../../utils/dateFormat';
import CancelOrderButton from './CancelOrderButton';

const OrderScreen = ({ navigation, route }) => {
  const query = useOrderQuery(route.params.orderId);
  const cartLines = useCartLines();
  const order = query.data;
  const canRetry = order?.status === 'failed' && cartLines.length > 0;

  return (
    <Screen
      title={order ? `Order ${order.number}` : 'Order'}
      overline={order && `Placed ${formatDate(order.createdAt)}`}
      footer={
        canRetry && (
          <AppButton icon="cart" label="Go to cart" onPress={() => navigation.navigate('Cart')} />
        )
      }
    >
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {() => (
          <ScreenScrollView onRefresh={query.refetch}>
            <OrderStatusCard order={order} />
            <LineSummaryCard
              lines={order.lines}
              onOpenProduct={(productId) => navigation.navigate('Product', { productId })}
            />
            <AddressCard address={order.shipTo} />
            {order.canCancel && <CancelOrderButton order={order} />}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

export default OrderScreen;
