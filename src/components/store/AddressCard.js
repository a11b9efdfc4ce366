import { formatAddress } from '../../utils/storeText';
import Card from '../Card';
import ListRow from '../ListRow';

const AddressCard = ({ address }) => (
  <Card>
    <ListRow
      icon="map-marker"
      tone="accent"
      title="Shipping address"
      subtitle={formatAddress(address)}
    />
  </Card>
);

export default AddressCard;
