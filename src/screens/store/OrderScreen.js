import AppButton from '../../components/AppButton';
import PageSkeleton from '../../components/PageSkeleton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import AddressCard from '../../components/store/AddressCard';
import LineSummaryCard from '../../components/store/LineSummaryCard';
import OrderStatusCard from '../../components/store/OrderStatusCard';
import { FINAL_STATUSES } from '../../constants/store';
import { updateCart } from '../../hooks/cart';
import { useOrderQuery } from '../../hooks/orders';
import { addOrderLines } from '../../utils/cart';
import { formatDate } from '../../utils/dateFormat';
import CancelOrderButton from './CancelOrderButton';

const OrderScreen = ({ navigation, route }) => {
  const query = useOrderQuery(route.params.orderId);
  const order = query.data;
  const canReorder = FINAL_STATUSES.includes(order?.status);

  const reorderLines = () => {
    updateCart((lines) => addOrderLines(lines, order.lines));
    navigation.navigate('Cart');
  };

  return (
    <Screen
      title={order ? `Order ${order.number}` : 'Order'}
      overline={order && `Placed ${formatDate(order.createdAt)}`}
      footer={
        canReorder && <AppButton icon="cart-plus" label="Order again" onPress={reorderLines} />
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
