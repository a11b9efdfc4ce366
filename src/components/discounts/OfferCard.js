import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDistanceAway } from '../../utils/distance';
import { formatDollars } from '../../utils/money';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import CouponCard from './CouponCard';

/** The cheapest offer shows its coupon. Every other offer is a row that opens its own. */
const OfferCard = ({ offer, unitSystem, isCheapest, onOpen }) => {
  const distanceText = formatDistanceAway(offer.pharmacy, unitSystem);

  if (isCheapest) {
    return (
      <CouponCard offer={offer} badgeLabel="Lowest price" subtitle={distanceText}>
        <AppButton
          variant="tonal"
          icon="fullscreen"
          label="Show at the counter"
          onPress={() => onOpen(offer)}
        />
      </CouponCard>
    );
  }
  return (
    <Card accessibilityHint="Opens the coupon" onPress={() => onOpen(offer)} style={styles.row}>
      <ListRow
        icon="store"
        tone="success"
        title={offer.pharmacyChain}
        subtitle={distanceText}
        trailing={<AppText variant="cardTitle">{formatDollars(offer.price)}</AppText>}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});

export default memo(OfferCard);
