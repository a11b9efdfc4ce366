import { getMaxQuantity } from '../../utils/cart';
import { formatCents } from '../../utils/money';
import { describeQuantityLimit, formatLineTitle } from '../../utils/storeText';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import ProductImage from './ProductImage';
import QuantityStepper from './QuantityStepper';
import SplitRow from './SplitRow';

const CartLineCard = ({ line, stock, onOpen, onChangeQuantity, onRemove }) => (
  <Card>
    <ListRow
      title={line.name}
      subtitle={joinDetails(line.variantLabel, `${formatCents(line.priceCents)}\u00A0each`)}
      leading={<ProductImage url={line.imageUrl} width={72} />}
      onPress={onOpen}
    />
    <SplitRow>
      <QuantityStepper
        title={formatLineTitle(line)}
        value={line.qty}
        maxValue={getMaxQuantity(stock)}
        onChange={onChangeQuantity}
        onRemove={onRemove}
      />
      <AppText variant="cardTitle">{formatCents(line.qty * line.priceCents)}</AppText>
    </SplitRow>
    {line.qty >= getMaxQuantity(stock) && (
      <AppText variant="label" color="warning">
        {describeQuantityLimit(stock)}
      </AppText>
    )}
  </Card>
);

export default CartLineCard;
