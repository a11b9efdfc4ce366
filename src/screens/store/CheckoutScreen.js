import { CHECKOUT_SIGN_IN_REASON } from '../../constants/store';
import { useSession } from '../../context/SessionContext';
import GuestScreen from '../account/GuestScreen';
import CheckoutForm from './CheckoutForm';

const CheckoutScreen = () => {
  const { user } = useSession();
  if (user) return <CheckoutForm key={user.id} />;
  return (
    <GuestScreen
      screenTitle="Checkout"
      illustration="bag"
      title="Almost there"
      message={CHECKOUT_SIGN_IN_REASON}
    />
  );
};

export default CheckoutScreen;
