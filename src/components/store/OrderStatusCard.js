import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { ORDER_STATUSES, PAID_STATUSES } from '../../constants/store';
import { describeOrderStatus } from '../../utils/storeText';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import OrderTimeline from './OrderTimeline';

const OrderStatusCard = ({ order }) => {
  const { label, icon, tone } = ORDER_STATUSES[order.status];
  return (
    <Card>
      <DividedRows>
        <View aria-live="polite" style={styles.status}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText role="heading" variant="heading">
              {label}
            </AppText>
            <AppText variant="secondary">{describeOrderStatus(order)}</AppText>
          </View>
        </View>
        {PAID_STATUSES.includes(order.status) && <OrderTimeline order={order} />}
        {order.trackingNumber ? (
          <ListRow icon="barcode" tone="neutral" title="Tracking number">
            <AppText selectable variant="secondary" color="text">
              {order.trackingNumber}
            </AppText>
          </ListRow>
        ) : null}
      </DividedRows>
    </Card>
  );
};

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});

export default OrderStatusCard;
