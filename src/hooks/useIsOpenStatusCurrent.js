import { useCurrentTime } from './useCurrentTime';

const MAX_STATUS_AGE_MS = 10 * 60_000;

/** The server computes `isOpen` for the moment of the request, so a cached value expires. */
export const useIsOpenStatusCurrent = (query) =>
  useCurrentTime().getTime() - query.dataUpdatedAt < MAX_STATUS_AGE_MS;
