import { PLACE_KINDS } from '../../constants/places';
import { formatCategory } from '../../utils/placeFormat';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import MediaRow from '../MediaRow';
import PlaceBadges from './PlaceBadges';

const PlaceOverviewCard = ({ place, distanceText, showsOpenStatus }) => (
  <Card>
    <MediaRow leading={<IconTile icon={PLACE_KINDS[place.kind].icon} tone="accent" size={56} />}>
      <AppText role="heading" variant="heading">
        {place.name}
      </AppText>
      <AppText variant="secondary">{formatCategory(place)}</AppText>
      <PlaceBadges place={place} distanceText={distanceText} showsOpenStatus={showsOpenStatus} />
    </MediaRow>
  </Card>
);

export default PlaceOverviewCard;
