import { StyleSheet, View } from 'react-native';

import { PLACE_KINDS } from '../../constants/places';
import { formatCategory } from '../../utils/placeFormat';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import PlaceBadges from './PlaceBadges';

const PlaceOverviewCard = ({ place, distanceText, showsOpenStatus }) => (
  <Card style={styles.card}>
    <IconTile icon={PLACE_KINDS[place.kind].icon} tone="accent" size={56} />
    <View style={styles.text}>
      <AppText role="heading" variant="heading">
        {place.name}
      </AppText>
      <AppText variant="secondary">{formatCategory(place)}</AppText>
      <PlaceBadges place={place} distanceText={distanceText} showsOpenStatus={showsOpenStatus} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  text: { flex: 1 },
});

export default PlaceOverviewCard;
