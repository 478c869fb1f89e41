/** Queues that players form a party for. The game adds queues often, so a match can carry any other id. */
export const PARTY_QUEUES = ['competitive', 'unrated', 'swiftplay', 'spikerush', 'premier', 'hurm'];

/** Custom games have an empty queue id. */
export const CUSTOM_QUEUE = '';
