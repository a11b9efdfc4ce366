import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that opens the page of a search result. */
export const useOpenPlace = () => {
  const navigation = useNavigation();
  return useCallback(
    ({ placeId, distanceKm }) => navigation.navigate('Place', { placeId, distanceKm }),
    [navigation],
  );
};
