import Screen from '../../components/Screen';
import SignInGate from '../../components/SignInGate';
import OrderList from './OrderList';

const OrderListScreen = () => (
  <Screen title="Orders">
    <SignInGate
      illustration="bag"
      title="Follow your orders"
      message="Sign in to see what you’ve ordered and where it is."
    >
      <OrderList />
    </SignInGate>
  </Screen>
);

export default OrderListScreen;
