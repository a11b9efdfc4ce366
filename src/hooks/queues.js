import { focusManager, onlineManager, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';

export const RETRY_INTERVAL_MS = 30_000;

/** Mirrors the operations of a durable `queue`, which keeps the query current. */
export const useQueueQuery = (queue) => {
  const { user } = useSession();
  return useQuery({
    queryKey: queue.getQueryKey(user?.id),
    queryFn: user ? queue.readOperations : skipToken,
    staleTime: Infinity,
  });
};

/** Calls `synchronize(services)` on launch, sign-in, sign-out, foreground and reconnection. */
export const useLifecycleSync = (synchronize) => {
  const services = useServices();
  const { user, isSignedIn } = useSession();
  const userId = user?.id;

  useEffect(() => {
    synchronize(services);
    const handleChange = (isAvailable) => isAvailable && synchronize(services);
    const subscriptions = [focusManager, onlineManager].map((manager) =>
      manager.subscribe(handleChange),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [synchronize, services, userId, isSignedIn]);
};

/** A timeout or a server error is followed by no connectivity event, so `queue` is polled. */
export const useQueueRetry = (queue, sendQueue) => {
  const { crashReporter } = useServices();
  const hasOperations = useQueueQuery(queue).data?.length > 0;

  useEffect(() => {
    if (!hasOperations) return undefined;
    const retryQueue = () => sendQueue().catch(crashReporter.reportError);
    const timer = setInterval(retryQueue, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasOperations, sendQueue, crashReporter]);
};
