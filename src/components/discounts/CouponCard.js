import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line } from 'react-native-svg';

import { RADIUS, SPACING } from '../../constants/layout';
import { formatDollars } from '../../utils/money';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import MediaRow from '../MediaRow';
import CouponCodes from './CouponCodes';

/** An offer's chain, price and codes, with `children` under a dashed divider. */
const CouponCard = ({ offer, subtitle, details, badgeLabel, hasLargeCodes = false, children }) => {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.header, { backgroundColor: colors.primary }]}>
        <MediaRow
          trailing={
            <AppText variant="display" color="onPrimary">
              {formatDollars(offer.price)}
            </AppText>
          }
        >
          {badgeLabel && <Badge tone="success" label={badgeLabel} style={styles.badge} />}
          <AppText role="heading" variant="heading" color="onPrimary">
            {offer.pharmacyChain}
          </AppText>
          <AppText color="onPrimary">{subtitle}</AppText>
        </MediaRow>
        {details && <AppText color="onPrimary">{details}</AppText>}
      </View>
      <View style={styles.section}>
        <CouponCodes offer={offer} isLarge={hasLargeCodes} />
      </View>
      {/* iOS cannot dash a single border. */}
      <Svg aria-hidden width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.divider}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      </Svg>
      <View style={styles.section}>{children}</View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    padding: SPACING.lg,
  },
  badge: { marginBottom: SPACING.xs },
  section: { gap: SPACING.md, padding: SPACING.lg },
});

export default CouponCard;
