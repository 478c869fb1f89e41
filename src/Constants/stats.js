/** The API's act id for every act together. */
export const ALL_ACTS = 'all';

/** The API's queue id for every round-based queue together, without custom games. */
export const STANDARD_QUEUES = 'standard';
