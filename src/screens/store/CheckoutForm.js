import { useNavigation } from '@react-navigation/native';

import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import FormSubmitButton from '../../components/FormSubmitButton';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import AddressFields from '../../components/store/AddressFields';
import CartChangesNotice from '../../components/store/CartChangesNotice';
import EmptyCartPanel from '../../components/store/EmptyCartPanel';
import LineSummaryCard from '../../components/store/LineSummaryCard';
import { useCartLines } from '../../hooks/cart';
import { useLastAddress } from '../../hooks/orders';
import { useCartChanges } from '../../hooks/useCartChanges';
import { useCheckoutForm } from '../../hooks/useCheckoutForm';
import { useDiscardChangesGuard } from '../../hooks/useDiscardChangesGuard';
import { openTab } from '../../navigation/openTab';
import { calculateTotalCents } from '../../utils/cart';
import { formatCents } from '../../utils/money';
import { formatShippingAddress } from '../../utils/storeText';

const CheckoutForm = () => {
  const navigation = useNavigation();
  const lines = useCartLines();
  const { changes, applyChanges } = useCartChanges(lines);
  const lastAddress = useLastAddress();
  const form = useCheckoutForm(lines);
  const hasChanges = changes.length > 0;
  useDiscardChangesGuard({ ...form, dirty: form.dirty && lines.length > 0 });

  if (lines.length === 0) {
    return (
      <Screen title="Checkout">
        <ScreenScrollView>
          <EmptyCartPanel onBrowse={() => openTab(navigation, 'Store')} />
        </ScreenScrollView>
      </Screen>
    );
  }

  const acceptChanges = () => {
    applyChanges();
    // Clears the server's refusal of the previous total.
    form.setStatus(undefined);
  };

  const footer = hasChanges ? (
    <AppButton icon="refresh" label="Update cart" onPress={acceptChanges} />
  ) : (
    <FormSubmitButton
      form={form}
      icon="lock"
      label={`Pay ${formatCents(calculateTotalCents(lines))} by card`}
    />
  );

  return (
    <Screen title="Checkout" footer={footer}>
      {/* The key scrolls back to the top, where the changes are listed. */}
      <ScreenScrollView key={String(hasChanges)}>
        {hasChanges && <CartChangesNotice changes={changes} />}
        {/* It stays during typing, because removing it would move the focused field. */}
        {lastAddress && form.initialValues.shipTo.line1 === '' && (
          <Card>
            <ListRow
              icon="history"
              title="Use your last address"
              subtitle={formatShippingAddress(lastAddress)}
              onPress={() => form.resetForm({ values: { shipTo: lastAddress } })}
            />
          </Card>
        )}
        <Card>
          <SectionHeader title="Shipping address" detail="US only" />
          <AddressFields form={form} />
        </Card>
        <LineSummaryCard lines={lines} />
        <Notice
          icon="shield-check"
          message="You’ll enter your card next. Tendling never sees the number."
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default CheckoutForm;
