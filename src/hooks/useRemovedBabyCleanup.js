import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { synchronizePhotos } from '../services/doses/synchronizePhotos';
import { queryClient } from '../services/queryClient';
import { PERSIST_FOR_USER } from '../services/queryPersistence';
import { showToast } from '../services/toast';
import { useBabiesQuery } from './babies';
import { getStoredValue, setStoredValue } from './useStoredValue';

// Stored, because the background task can refresh the list while no component is mounted.
const PREVIOUS_BABIES = { name: 'previousBabies', defaultValue: [], persistence: PERSIST_FOR_USER };

/** Removes the cached data and photos of a baby that was deleted or is no longer shared. */
export const useRemovedBabyCleanup = () => {
  const services = useServices();
  const { data: babies } = useBabiesQuery();

  useEffect(() => {
    if (!babies) return;
    const removedBabies = getStoredValue(PREVIOUS_BABIES).filter(
      ({ id }) => !babies.some((baby) => baby.id === id),
    );
    for (const { id, nickname } of removedBabies) {
      queryClient.removeQueries({ predicate: (query) => query.queryHash.includes(id) });
      services.photos
        .clearCache()
        .then(() => synchronizePhotos(services))
        .catch(services.crashReporter.reportError);
      showToast(`${nickname}’s profile and reminders were removed.`);
    }
    setStoredValue(PREVIOUS_BABIES, babies);
  }, [babies, services]);
};
