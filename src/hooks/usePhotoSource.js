import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { getSessionToken } from '../services/session';

/** Returns an expo-image source for a pill photo, or null until the bearer token is read. */
export const usePhotoSource = (uri) => {
  const services = useServices();
  const session = useSession();
  const [token, setToken] = useState(null);

  useEffect(() => {
    getSessionToken(services).then(setToken);
  }, [services, session]);

  return useMemo(() => {
    const localUri = uri.startsWith('http') ? services.photos.findDownload(uri) : uri;
    if (localUri) return { uri: localUri };
    return token ? { uri, headers: { Authorization: `Bearer ${token}` } } : null;
  }, [services, token, uri]);
};
