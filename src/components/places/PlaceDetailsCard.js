import { callPlace, openDirections } from '../../services/placeLinks';
import { formatAddress } from '../../utils/placeFormat';
import Card from '../Card';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';

const PlaceDetailsCard = ({ place }) => (
  <Card>
    <DividedRows>
      <ListRow
        icon="map-marker"
        title={formatAddress(place.address)}
        subtitle={place.isApproximate && 'The map pin is approximate.'}
        onPress={() => openDirections(place)}
      />
      {place.phone ? (
        <ListRow icon="phone" title={place.phone} onPress={() => callPlace(place)} />
      ) : (
        <ListRow icon="phone-off" tone="neutral" title="Phone number unknown" />
      )}
      {place.rating ? (
        <ListRow icon="star" tone="warning" title={`Rated ${place.rating.toFixed(1)} out of 5`} />
      ) : (
        <ListRow icon="star-outline" tone="neutral" title="Rating unknown" />
      )}
    </DividedRows>
  </Card>
);

export default PlaceDetailsCard;
