import { calculateTotalCents, countUnits } from '../../utils/cart';
import { formatCents } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../AppText';
import SplitRow from './SplitRow';

const TotalRow = ({ lines }) => (
  <SplitRow accessible>
    <AppText variant="bodyStrong">
      {joinDetails('Total', formatCount(countUnits(lines), 'item'))}
    </AppText>
    <AppText variant="heading">{formatCents(calculateTotalCents(lines))}</AppText>
  </SplitRow>
);

export default TotalRow;
