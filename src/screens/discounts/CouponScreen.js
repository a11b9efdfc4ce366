import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CouponCard from '../../components/discounts/CouponCard';
import ListRow from '../../components/ListRow';
import PlaceActions from '../../components/places/PlaceActions';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StatePanel from '../../components/StatePanel';
import { removeCoupon, storeCoupon, useOpenedCoupons } from '../../hooks/useOpenedCoupons';
import { showToast } from '../../services/toast';
import { formatCalendarDate } from '../../utils/dateFormat';
import { formatAddress } from '../../utils/placeFormat';
import { formatPrescription } from '../../utils/prescriptionFormat';

/** Reads only the phone's storage, because pharmacy counters often have no signal. */
const CouponScreen = ({ navigation, route }) => {
  const coupon = useOpenedCoupons().find(({ id }) => id === route.params.offerId);

  if (!coupon) {
    return (
      <Screen title="Coupon">
        <ScreenScrollView>
          <StatePanel
            illustration="tag"
            title="This coupon is no longer here"
            message="It has expired or was removed. Search again for today’s prices."
            action={{ label: 'Find discounts', onPress: () => navigation.popTo('Discounts') }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const { pharmacy } = coupon;

  const removeAndClose = () => {
    navigation.goBack();
    removeCoupon(coupon);
    showToast('Coupon removed.', { label: 'Undo', onPress: () => storeCoupon(coupon) });
  };

  return (
    <Screen
      title="Coupon"
      actions={<RoundButton icon="delete-outline" label="Remove coupon" onPress={removeAndClose} />}
    >
      <ScreenScrollView>
        <CouponCard
          hasLargeCodes
          offer={coupon}
          subtitle={coupon.drugName}
          details={formatPrescription(coupon)}
        >
          <AppText variant="bodyStrong">
            {`Valid through ${formatCalendarDate(coupon.validUntil)}`}
          </AppText>
          <AppText variant="secondary">
            Show these codes to the pharmacist, even offline. This is not insurance.
          </AppText>
        </CouponCard>
        <Card>
          <ListRow
            icon="store"
            tone="success"
            title={pharmacy.name}
            subtitle={formatAddress(pharmacy.address)}
            onPress={() => navigation.navigate('Place', { placeId: pharmacy.placeId })}
          />
          <PlaceActions place={pharmacy} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
};

export default CouponScreen;
