import Screen from '../../components/Screen';
import SignInGate from '../../components/SignInGate';
import { CHECKOUT_SIGN_IN_REASON } from '../../constants/store';
import { useSession } from '../../context/SessionContext';
import CheckoutForm from './CheckoutForm';

const CheckoutScreen = () => {
  const { user } = useSession();
  if (user) return <CheckoutForm key={user.id} />;
  return (
    <Screen title="Checkout">
      <SignInGate title="Sign in to check out" message={CHECKOUT_SIGN_IN_REASON} />
    </Screen>
  );
};

export default CheckoutScreen;
