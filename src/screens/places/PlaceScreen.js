import { useMemo } from 'react';

import PageSkeleton from '../../components/PageSkeleton';
import OpeningHoursCard from '../../components/places/OpeningHoursCard';
import PlaceActions from '../../components/places/PlaceActions';
import PlaceDetailsCard from '../../components/places/PlaceDetailsCard';
import PlaceMap from '../../components/places/PlaceMap';
import PlaceOverviewCard from '../../components/places/PlaceOverviewCard';
import QueryView from '../../components/QueryView';
import SaveButton from '../../components/saved/SaveButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { PLACE_KINDS } from '../../constants/places';
import { usePlaceQuery } from '../../hooks/places';
import { useIsOpenStatusCurrent } from '../../hooks/useIsOpenStatusCurrent';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { formatDistanceAway } from '../../utils/distance';

const getMainAction = (place) => (place.phone && !place.hasEmergencyRoom ? 'call' : 'directions');

const PlaceScreen = ({ route }) => {
  // Only a search result has a distanceKm.
  const { placeId, distanceKm } = route.params;
  const query = usePlaceQuery(placeId);
  const showsOpenStatus = useIsOpenStatusCurrent(query);
  const [unitSystem] = useUnitSystem();
  const place = query.error?.code === 'not_found' ? undefined : query.data;
  const mapPlaces = useMemo(() => [place], [place]);

  return (
    <Screen
      title={place ? PLACE_KINDS[place.kind].label : 'Details'}
      actions={place && <SaveButton type={place.kind} refId={placeId} title={place.name} />}
      footer={place && <PlaceActions place={place} mainAction={getMainAction(place)} />}
    >
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {() => (
          <ScreenScrollView onRefresh={query.refetch}>
            <PlaceOverviewCard
              place={place}
              distanceText={
                distanceKm >= 0 && formatDistanceAway({ ...place, distanceKm }, unitSystem)
              }
              showsOpenStatus={showsOpenStatus}
            />
            <PlaceMap places={mapPlaces} selectedPlace={place} />
            <PlaceDetailsCard place={place} />
            <OpeningHoursCard hours={place.hours} timeZone={place.timeZone} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

export default PlaceScreen;
