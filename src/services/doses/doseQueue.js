import { createDurableQueue } from '../durableQueue';

/** An operation's `type` is `record` or `undo`. */
export const doseQueue = createDurableQueue('doseQueue');

export const readDoseQueue = doseQueue.readOperations;
