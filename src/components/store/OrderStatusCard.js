import { ORDER_STATUSES, PAID_STATUSES } from '../../constants/store';
import { describeOrderStatus } from '../../utils/storeText';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import MediaRow from '../MediaRow';
import OrderTimeline from './OrderTimeline';

const OrderStatusCard = ({ order }) => {
  const { label, icon, tone } = ORDER_STATUSES[order.status];
  return (
    <Card>
      <DividedRows>
        <MediaRow leading={<IconTile icon={icon} tone={tone} />}>
          <AppText role="heading" variant="heading">
            {label}
          </AppText>
          <AppText aria-live="polite" variant="secondary">
            {describeOrderStatus(order)}
          </AppText>
        </MediaRow>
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

export default OrderStatusCard;
