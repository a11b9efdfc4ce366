import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { entryQueue } from '../services/healthLog/entryQueue';
import { sendEntryQueue, synchronizeEntries } from '../services/healthLog/sendEntryQueue';
import { useBabiesQuery } from './babies';
import { useLifecycleSync, useQueueRetry } from './queues';

/** Deletes the last shared PDF on launch, on sign-out, and when the list of babies changes. */
const useSummaryCleanup = () => {
  const { crashReporter, pdf } = useServices();
  const userId = useSession().user?.id;
  const babyCount = useBabiesQuery().data?.length;

  useEffect(() => {
    pdf.clearCache().catch(crashReporter.reportError);
  }, [crashReporter, pdf, userId, babyCount]);
};

export const useHealthLogSync = () => {
  useLifecycleSync(synchronizeEntries);
  useQueueRetry(entryQueue, sendEntryQueue);
  useSummaryCleanup();
};
