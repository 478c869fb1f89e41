export const ROOM_TYPES = ['voice', 'text'];
export const ROOM_TOPICS = ['strats', 'maps', 'agents', 'esports', 'general'];

// The server enforces the same limits.
export const MAX_ROOM_NAME_LENGTH = 40;
export const MIN_ROOM_CAPACITY = 2;
export const MAX_ROOM_CAPACITIES = { voice: 10, text: 200 };
