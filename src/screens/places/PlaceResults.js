import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { flattenPages } from '../../api/pagination';
import AppButton from '../../components/AppButton';
import PagedList from '../../components/PagedList';
import PlaceCard from '../../components/places/PlaceCard';
import PlaceListHeader from '../../components/places/PlaceListHeader';
import PlaceMap from '../../components/places/PlaceMap';
import WidenSearchButton from '../../components/places/WidenSearchButton';
import QueryView from '../../components/QueryView';
import StatePanel from '../../components/StatePanel';
import { SPACING } from '../../constants/layout';
import { DEFAULT_RADIUS_KM } from '../../constants/places';
import { SPECIALTY_LABELS } from '../../constants/specialties';
import { usePlacesQuery } from '../../hooks/places';
import { useIsOpenStatusCurrent } from '../../hooks/useIsOpenStatusCurrent';
import { useKeyedState } from '../../hooks/useKeyedState';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useScrollToRow } from '../../hooks/useScrollToRow';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { searchMaps } from '../../services/placeLinks';
import { formatWholeDistance } from '../../utils/distance';
import { formatOrigin } from '../../utils/searchLocation';
import SavedItemsLink from '../saved/SavedItemsLink';

const PlaceResults = ({ location, kind, specialty, showsMap }) => {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const [unitSystem] = useUnitSystem();
  const { scrollToRow, listProps } = useScrollToRow();
  useScrollToTop(listProps.ref);

  const search = { lat: location.lat, lng: location.lng, kind, specialty };
  const searchKey = JSON.stringify(search);
  const [radiusKm, setRadiusKm] = useKeyedState(searchKey, DEFAULT_RADIUS_KM);
  const query = usePlacesQuery({ ...search, radiusKm });
  const showsOpenStatus = useIsOpenStatusCurrent(query);
  const places = useMemo(() => (query.data ? flattenPages(query.data) : []), [query.data]);

  const [pressedPlace, selectPlace] = useKeyedState(searchKey, null);
  const selectedPlace =
    places.find(({ placeId }) => placeId === pressedPlace?.placeId) ?? places[0];

  const selectMarker = (place) => {
    selectPlace(place);
    scrollToRow(places.indexOf(place));
  };

  const searchInMaps = () => {
    const subject = SPECIALTY_LABELS[specialty] ?? (kind === 'doctor' ? 'pediatrician' : kind);
    searchMaps(location.locatedAt ? subject : `${subject} near ${location.label}`);
  };

  const mapsButton = (
    <AppButton variant="outlined" icon="map-search" label="Search in Maps" onPress={searchInMaps} />
  );

  const widenButton = (
    <WidenSearchButton
      variant={places.length > 0 ? 'outlined' : 'filled'}
      radiusKm={query.data?.pages.at(-1).widerRadiusKm}
      unitSystem={unitSystem}
      onWiden={setRadiusKm}
    />
  );

  return (
    <>
      {showsMap && (query.isPending || places.length > 0) && (
        <PlaceMap
          origin={location}
          places={places}
          selectedPlace={selectedPlace}
          onSelect={selectMarker}
          style={styles.map}
        />
      )}
      <QueryView
        query={query}
        errorFooter={
          <>
            <SavedItemsLink type={kind} />
            {mapsButton}
          </>
        }
      >
        {() => (
          <PagedList
            key={searchKey}
            {...listProps}
            query={query}
            keyExtractor={(place) => place.placeId}
            renderItem={({ item }) => (
              <PlaceCard
                place={item}
                unitSystem={unitSystem}
                isSelected={item === selectedPlace}
                showsOpenStatus={showsOpenStatus}
                onSelect={selectPlace}
                onOpen={openPlace}
              />
            )}
            ListHeaderComponent={
              <PlaceListHeader
                title={places.length > 0 ? 'Nearest first' : 'No results'}
                kind={kind}
                specialty={specialty}
                onChangeSpecialty={(value) => navigation.setParams({ kind, specialty: value })}
                onOpenNearestEr={() => navigation.navigate('NearestEr')}
              />
            }
            ListEmptyComponent={
              <StatePanel
                illustration="search"
                title="No places found; widen your search."
                message={`We looked within ${formatWholeDistance(radiusKm, unitSystem)} of ${formatOrigin(location)}.`}
              >
                {widenButton}
                {mapsButton}
              </StatePanel>
            }
            {...(places.length > 0 && !query.hasNextPage && { ListFooterComponent: widenButton })}
          />
        )}
      </QueryView>
    </>
  );
};

const styles = StyleSheet.create({
  map: { marginBottom: SPACING.md, marginHorizontal: SPACING.lg },
});

export default PlaceResults;
