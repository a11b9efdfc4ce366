import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import QuantityStepper from '../../components/store/QuantityStepper';
import SplitRow from '../../components/store/SplitRow';
import { MAX_LINE_COUNT } from '../../constants/store';
import { useServices } from '../../context/ServicesContext';
import { updateCart, useCartLines } from '../../hooks/cart';
import { addLine, createCartLine, getMaxQuantity, getQuantity } from '../../utils/cart';
import { describeQuantityLimit } from '../../utils/storeText';
import { joinDetails } from '../../utils/text';

const FULL_CART_MESSAGE = `Your cart is full, with ${MAX_LINE_COUNT} different items`;

const AddToCartBar = ({ product, variant }) => {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const lines = useCartLines();
  const [selectedQuantity, setSelectedQuantity] = useState(1);
  if (variant.stock === 0) return <AppButton isDisabled label="Sold out" />;

  const cartQuantity = getQuantity(lines, variant.id);
  const isCartFull = cartQuantity === 0 && lines.length >= MAX_LINE_COUNT;
  const maxQuantity = isCartFull ? 0 : getMaxQuantity(variant.stock) - cartQuantity;
  const quantity = Math.min(selectedQuantity, maxQuantity);

  const addToCart = () => {
    updateCart((currentLines) => addLine(currentLines, createCartLine(product, variant, quantity)));
    setSelectedQuantity(1);
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility('Added to your cart');
  };

  const openCart = () => navigation.navigate('Cart', undefined, { pop: true });
  const cartLabel = joinDetails(cartQuantity > 0 && `${cartQuantity} added`, 'View cart');

  if (maxQuantity <= 0) {
    return (
      <>
        <AppText variant="secondary" align="center">
          {isCartFull ? FULL_CART_MESSAGE : describeQuantityLimit(variant.stock)}
        </AppText>
        <AppButton icon="cart" label={cartLabel} onPress={openCart} />
      </>
    );
  }
  return (
    <>
      {cartQuantity > 0 && (
        <AppButton variant="tonal" icon="check" label={cartLabel} onPress={openCart} />
      )}
      <SplitRow>
        <QuantityStepper
          title={product.name}
          value={quantity}
          maxValue={maxQuantity}
          onChange={setSelectedQuantity}
        />
        <AppButton icon="cart-plus" label="Add to cart" onPress={addToCart} style={styles.button} />
      </SplitRow>
    </>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

export default AddToCartBar;
