import { useNavigation } from '@react-navigation/native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useOpenedCoupons } from '../../hooks/useOpenedCoupons';
import { formatDollars } from '../../utils/money';
import { formatPrescription } from '../../utils/prescriptionFormat';

const OpenedCouponsCard = () => {
  const navigation = useNavigation();
  const coupons = useOpenedCoupons();
  if (coupons.length === 0) return null;

  return (
    <Card>
      <SectionHeader title="Your coupons" detail="Available offline" />
      <DividedRows>
        {coupons.map((coupon) => (
          <ListRow
            key={coupon.id}
            icon="ticket-percent"
            tone="success"
            title={coupon.drugName}
            subtitle={formatPrescription(coupon)}
            onPress={() => navigation.navigate('Coupon', { offerId: coupon.id })}
          >
            <AppText variant="label" color="success">
              {`${formatDollars(coupon.price)} at ${coupon.pharmacyChain}`}
            </AppText>
          </ListRow>
        ))}
      </DividedRows>
    </Card>
  );
};

export default OpenedCouponsCard;
