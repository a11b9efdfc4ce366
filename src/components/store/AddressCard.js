import { formatShippingAddress } from '../../utils/storeText';
import Card from '../Card';
import ListRow from '../ListRow';

const AddressCard = ({ address }) => (
  <Card>
    <ListRow
      icon="map-marker"
      tone="accent"
      title="Shipping address"
      subtitle={formatShippingAddress(address)}
    />
  </Card>
);

export default AddressCard;
