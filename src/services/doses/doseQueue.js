import { createDurableQueue } from '../durableQueue';

/** An operation's `type` is `record` or `undo`. A `record` operation also has `medicationName`. */
export const doseQueue = createDurableQueue('doseQueue');
