import { useNavigation } from '@react-navigation/native';

import Chip from '../../components/Chip';
import RoundButton from '../../components/RoundButton';
import { useCartLines } from '../../hooks/cart';
import { countUnits } from '../../utils/cart';
import { formatCount } from '../../utils/text';

const CartButton = () => {
  const navigation = useNavigation();
  const unitCount = countUnits(useCartLines());
  const openCart = () => navigation.navigate('Cart', undefined, { pop: true });

  if (unitCount === 0) return <RoundButton icon="cart" label="Cart, empty" onPress={openCart} />;
  return (
    <Chip
      isSelected
      icon="cart"
      label={String(unitCount)}
      accessibilityLabel={`Cart, ${formatCount(unitCount, 'item')}`}
      onPress={openCart}
    />
  );
};

export default CartButton;
