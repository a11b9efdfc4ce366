import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { PAGINATION_OPTIONS } from '../api/pagination';
import { fetchEmergencyRooms, fetchPlace, fetchPlaces } from '../api/places';

export const placeKeys = {
  search: (search) => ['places', 'search', search],
  detail: (placeId) => ['places', 'detail', placeId],
  emergencyRooms: (position) => ['places', 'emergency-rooms', position],
};

/** `search` is `{ lat, lng, kind, specialty, radiusKm }`. */
export const usePlacesQuery = (search) =>
  useInfiniteQuery({
    queryKey: placeKeys.search(search),
    queryFn: ({ pageParam, signal }) => fetchPlaces({ ...search, page: pageParam }, signal),
    ...PAGINATION_OPTIONS,
  });

export const getPlaceQueryOptions = (placeId) => ({
  queryKey: placeKeys.detail(placeId),
  queryFn: () => fetchPlace(placeId),
});

export const usePlaceQuery = (placeId) => useQuery(getPlaceQueryOptions(placeId));

export const useEmergencyRoomsQuery = ({ lat, lng }) =>
  useQuery({
    queryKey: placeKeys.emergencyRooms({ lat, lng }),
    queryFn: ({ signal }) => fetchEmergencyRooms({ lat, lng }, signal),
  });
