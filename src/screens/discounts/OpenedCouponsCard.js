import { useNavigation } from '@react-navigation/native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useOpenedCoupons } from '../../hooks/useOpenedCoupons';
import { formatDollars, formatPrescription } from '../../utils/prescriptionFormat';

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
            subtitle={`${formatPrescription(coupon)}\n${coupon.pharmacyChain}`}
            trailing={<AppText variant="cardTitle">{formatDollars(coupon.price)}</AppText>}
            onPress={() => navigation.navigate('Coupon', { offerId: coupon.id })}
          />
        ))}
      </DividedRows>
    </Card>
  );
};

export default OpenedCouponsCard;
