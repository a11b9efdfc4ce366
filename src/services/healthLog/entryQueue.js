import { createDurableQueue } from '../durableQueue';

/** An operation's `type` is `create`, `delete` or `restore`, and its `record` is the entry. */
export const entryQueue = createDurableQueue('healthLogQueue');
