/** Shown as they are: players know the regions by these codes. */
export const REGIONS = ['EU', 'NA', 'AP', 'KR', 'LATAM', 'BR'];
export const PLAYSTYLES = ['chill', 'competitive', 'igl', 'entry', 'support'];
export const AVATAR_PRESETS = ['hood', 'goggles', 'fox', 'robot', 'horns', 'knight', 'visor', 'cat'];
export const BANNER_PRESETS = ['terraces', 'glacier', 'dunes', 'skyline'];

/** ISO 639-1 codes that language pickers list first, most common first. */
export const COMMON_LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'tr', 'ru', 'pl', 'it', 'ar', 'ko', 'ja', 'zh'];

// The server enforces the same limits.
export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const MAX_BIO_LENGTH = 300;
export const MAX_LANGUAGE_COUNT = 5;
export const MAX_AGENT_COUNT = 3;
