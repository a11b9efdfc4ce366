import { PERSIST_FOR_USER } from '../services/queryPersistence';
import { useBabiesQuery } from './babies';
import { useStoredValue } from './useStoredValue';

const ACTIVE_BABY_ID = { name: 'activeBabyId', defaultValue: null, persistence: PERSIST_FOR_USER };
const NO_BABIES = [];

/** `activeBaby` is null for a guest, while loading, and for a user without a profile. */
export const useActiveBaby = () => {
  const babiesQuery = useBabiesQuery();
  const [activeBabyId, setActiveBabyId] = useStoredValue(ACTIVE_BABY_ID);
  const babies = babiesQuery.data ?? NO_BABIES;
  const activeBaby = babies.find((baby) => baby.id === activeBabyId) ?? babies[0] ?? null;
  return { activeBaby, babies, babiesQuery, setActiveBabyId };
};
