import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { PLACE_KINDS } from '../../constants/places';
import { formatDistance } from '../../utils/distance';
import { formatCategory, getStreet } from '../../utils/placeFormat';
import { joinDetails } from '../../utils/text';
import Card from '../Card';
import ListRow from '../ListRow';
import RoundButton from '../RoundButton';
import SaveButton from '../saved/SaveButton';
import PlaceActions from './PlaceActions';
import PlaceBadges from './PlaceBadges';

/** A search result. A tap selects it, which reveals its actions; a second tap opens it. */
const PlaceCard = ({ place, unitSystem, isSelected, showsOpenStatus, onSelect, onOpen }) => (
  <Card>
    <View style={styles.summary}>
      <View style={styles.fill}>
        <ListRow
          aria-expanded={isSelected}
          icon={PLACE_KINDS[place.kind].icon}
          tone={isSelected ? 'accent' : 'primary'}
          title={place.name}
          subtitle={joinDetails(
            // Only the street distinguishes the branches of a chain.
            place.kind === 'doctor' ? formatCategory(place) : getStreet(place.address),
            place.rating && `★\u00A0${place.rating.toFixed(1)}`,
          )}
          trailing={null}
          onPress={() => (isSelected ? onOpen(place) : onSelect(place))}
        >
          <PlaceBadges
            place={place}
            distanceText={formatDistance(place, unitSystem)}
            showsOpenStatus={showsOpenStatus}
          />
        </ListRow>
      </View>
      <RoundButton
        icon="chevron-right"
        color="secondaryText"
        label={`Details of ${place.name}`}
        onPress={() => onOpen(place)}
      />
    </View>
    {isSelected && (
      <View style={styles.actions}>
        <View style={styles.fill}>
          <PlaceActions place={place} />
        </View>
        <SaveButton type={place.kind} refId={place.placeId} title={place.name} />
      </View>
    )}
  </Card>
);

// The round buttons have their own padding, and at 320 dp Call and Directions need the width.
const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', marginRight: -SPACING.lg },
  actions: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -SPACING.lg,
  },
  fill: { flex: 1 },
});

export default memo(PlaceCard);
