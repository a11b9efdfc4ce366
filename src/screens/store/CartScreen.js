import AppButton from '../../components/AppButton';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import StaleDataNotice from '../../components/StaleDataNotice';
import CartChangesNotice from '../../components/store/CartChangesNotice';
import CartLineCard from '../../components/store/CartLineCard';
import EmptyCartPanel from '../../components/store/EmptyCartPanel';
import TotalRow from '../../components/store/TotalRow';
import { CHECKOUT_SIGN_IN_REASON } from '../../constants/store';
import { useSession } from '../../context/SessionContext';
import { updateCart, useCartLines } from '../../hooks/cart';
import { refetchProducts } from '../../hooks/products';
import { useCartChanges } from '../../hooks/useCartChanges';
import { openTab } from '../../navigation/openTab';
import { showToast } from '../../services/toast';
import { addLine, findVariant, setQuantity } from '../../utils/cart';

const changeQuantity = (line, qty) =>
  updateCart((lines) => setQuantity(lines, line.variantId, qty));

const removeLine = (line) => {
  changeQuantity(line, 0);
  showToast(`Removed ${line.name}.`, {
    label: 'Undo',
    onPress: () => updateCart((lines) => addLine(lines, line)),
  });
};

const CartScreen = ({ navigation }) => {
  const { requireSignIn } = useSession();
  const lines = useCartLines();
  const { query, changes, applyChanges } = useCartChanges(lines);
  const hasChanges = changes.length > 0;

  const openCheckout = () =>
    requireSignIn({
      reason: CHECKOUT_SIGN_IN_REASON,
      action: () => navigation.navigate('Checkout'),
    });

  const renderLine = ({ item: line }) => (
    <CartLineCard
      line={line}
      stock={query.data ? (findVariant(query.data, line)?.stock ?? 0) : line.stock}
      onOpen={() => navigation.navigate('Product', { productId: line.productId })}
      onChangeQuantity={(qty) => changeQuantity(line, qty)}
      onRemove={() => removeLine(line)}
    />
  );

  const footer = (
    <>
      <TotalRow lines={lines} />
      {hasChanges ? (
        <AppButton icon="refresh" label="Update cart" onPress={applyChanges} />
      ) : (
        <AppButton label="Check out" onPress={openCheckout} />
      )}
    </>
  );

  return (
    <Screen title="Cart" footer={lines.length > 0 && footer}>
      {query.error && (
        <StaleDataNotice
          error={query.error}
          detail="Prices may have changed."
          onRetry={query.refetch}
        />
      )}
      <ScreenList
        data={lines}
        keyExtractor={(line) => line.variantId}
        renderItem={renderLine}
        onRefresh={refetchProducts}
        ListHeaderComponent={hasChanges ? <CartChangesNotice changes={changes} /> : null}
        ListEmptyComponent={<EmptyCartPanel onBrowse={() => openTab(navigation, 'Store')} />}
      />
    </Screen>
  );
};

export default CartScreen;
