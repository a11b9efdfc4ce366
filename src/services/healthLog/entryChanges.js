// Each change resolves once it is in the durable queue, without waiting for the network.
import { getSession } from '../session';
import { entryQueue } from './entryQueue';
import { synchronizeEntries } from './sendEntryQueue';

const enqueueChange = async (services, type, entry) => {
  await entryQueue.appendOperation({ type, babyId: entry.babyId, record: entry });
  synchronizeEntries(services);
};

/** `fields` holds `id`, `babyId`, `observedAt`, and `temperature` or `symptomCheck`. */
export const addEntry = (services, fields) => {
  const { id, displayName } = getSession().user;
  const defaults = { note: '', temperature: null, symptomCheck: null };
  return enqueueChange(services, 'create', {
    ...defaults,
    ...fields,
    recordedBy: { id, displayName },
  });
};

export const deleteEntry = (services, entry) => enqueueChange(services, 'delete', entry);

export const restoreEntry = (services, entry) => enqueueChange(services, 'restore', entry);
