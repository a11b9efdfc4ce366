import { useQuery } from '@tanstack/react-query';

import { fetchBabies } from '../api/babies';
import { useSession } from '../context/SessionContext';
import { PERSIST_FOR_USER } from '../services/queryPersistence';

export const babyKeys = {
  all: ['babies'],
  list: ['babies', 'list'],
};

export const babiesQueryOptions = {
  queryKey: babyKeys.list,
  queryFn: fetchBabies,
  ...PERSIST_FOR_USER,
};

export const useBabiesQuery = () => {
  const { user } = useSession();
  return useQuery({ ...babiesQueryOptions, enabled: user !== null });
};
