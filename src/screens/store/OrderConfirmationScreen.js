import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import PageSkeleton from '../../components/PageSkeleton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StatePanel from '../../components/StatePanel';
import AddressCard from '../../components/store/AddressCard';
import LineSummaryCard from '../../components/store/LineSummaryCard';
import OrderStatusCard from '../../components/store/OrderStatusCard';
import { useOrderQuery } from '../../hooks/orders';
import { openTab } from '../../navigation/openTab';

const renderOutcome = (order) => {
  if (order.status === 'paid') {
    const message = `Order ${order.number} is confirmed. We’re emailing your receipt, and we’ll write again when it ships.`;
    return <StatePanel illustration="success" title="Thank you!" message={message} />;
  }
  if (order.status === 'pending_payment') {
    const message = 'There’s no need to pay again. This page updates as soon as we hear back.';
    return <StatePanel illustration="bag" title="Confirming your payment" message={message} />;
  }
  return <OrderStatusCard order={order} />;
};

const OrderConfirmationScreen = ({ navigation, route }) => {
  const { orderId } = route.params;
  const query = useOrderQuery(orderId);

  return (
    <Screen
      title="Your order"
      footer={
        <ButtonRow>
          <AppButton
            variant="outlined"
            label="Back to store"
            onPress={() => openTab(navigation, 'Store')}
          />
          <AppButton label="View order" onPress={() => navigation.replace('Order', { orderId })} />
        </ButtonRow>
      }
    >
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {(order) => (
          <ScreenScrollView onRefresh={query.refetch}>
            {renderOutcome(order)}
            <LineSummaryCard lines={order.lines} />
            <AddressCard address={order.shipTo} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

export default OrderConfirmationScreen;
