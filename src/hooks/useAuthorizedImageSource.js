import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { getSessionToken } from '../services/session';

/** Returns an expo-image source that sends the bearer token, or null until the token is read. */
export const useAuthorizedImageSource = (uri) => {
  const services = useServices();
  const session = useSession();
  const [token, setToken] = useState(undefined);

  useEffect(() => {
    getSessionToken(services).then(setToken);
  }, [services, session]);

  return useMemo(() => {
    if (token === undefined) return null;
    // After the session expires, `token` is null and the image still loads from the disk cache.
    const needsHeader = token !== null && uri.startsWith('http');
    return needsHeader ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri };
  }, [token, uri]);
};
