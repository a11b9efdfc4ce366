import { formatDistanceAway } from '../../utils/distance';
import { formatAddress } from '../../utils/placeFormat';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import PlaceActions from './PlaceActions';

const EmergencyRoomCard = ({ hospital, unitSystem, isNearest, onOpen }) => (
  <Card>
    <ListRow
      icon="hospital-building"
      tone="danger"
      title={hospital.name}
      subtitle={formatAddress(hospital.address)}
      onPress={() => onOpen(hospital)}
    >
      <AppText variant="label">{formatDistanceAway(hospital, unitSystem)}</AppText>
    </ListRow>
    <PlaceActions place={hospital} mainAction={isNearest ? 'directions' : undefined} />
  </Card>
);

export default EmergencyRoomCard;
