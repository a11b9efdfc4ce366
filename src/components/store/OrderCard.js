import { memo } from 'react';

import { ORDER_STATUSES } from '../../constants/store';
import { countUnits } from '../../utils/cart';
import { formatDate } from '../../utils/dateFormat';
import { formatCents } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ListRow from '../ListRow';
import ProductImage from './ProductImage';
import SplitRow from './SplitRow';

const OrderCard = ({ order, onSelect }) => {
  const [firstLine, ...otherLines] = order.lines;
  const titleSuffix = otherLines.length > 0 ? ` and ${otherLines.length}\u00A0more` : '';
  return (
    <Card onPress={() => onSelect(order.id)}>
      <SplitRow>
        <Badge {...ORDER_STATUSES[order.status]} />
        <AppText variant="secondary">{formatDate(order.createdAt)}</AppText>
      </SplitRow>
      <ListRow
        title={firstLine.name + titleSuffix}
        subtitle={joinDetails(
          formatCount(countUnits(order.lines), 'item'),
          formatCents(order.totalCents),
        )}
        leading={<ProductImage url={firstLine.imageUrl} width={64} />}
        trailing={<AppIcon name="chevron-right" color="secondaryText" />}
      />
    </Card>
  );
};

export default memo(OrderCard);
