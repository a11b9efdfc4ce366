import { formatCents } from '../../utils/money';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';
import ProductImage from './ProductImage';
import TotalRow from './TotalRow';

/** The lines of a cart or an order. With `onOpenProduct`, each line is a button. */
const LineSummaryCard = ({ lines, onOpenProduct }) => (
  <Card>
    <SectionHeader title="Items" detail="Shipping included" />
    <DividedRows>
      {lines.map((line) => (
        <ListRow
          key={line.variantId}
          title={line.name}
          subtitle={`${line.variantLabel}\nQty ${line.qty}`}
          leading={<ProductImage url={line.imageUrl} width={56} />}
          trailing={
            <AppText variant="bodyStrong">{formatCents(line.qty * line.priceCents)}</AppText>
          }
          onPress={onOpenProduct && (() => onOpenProduct(line.productId))}
        />
      ))}
      <TotalRow lines={lines} />
    </DividedRows>
  </Card>
);

export default LineSummaryCard;
