import ISO6391 from 'iso-639-1';

import { COMMON_LANGUAGES } from 'Constants/profile';

/** Returns the language's own name for an ISO 639-1 code: "de" gives "Deutsch". An unknown code is returned as it is. */
export function getLanguageName(code) {
    const name = ISO6391.getNativeName(code);
    return name ? name[0].toUpperCase() + name.slice(1) : code;
}

/** "de" gives "German". */
export function getEnglishLanguageName(code) {
    return ISO6391.getName(code) || code;
}

/** ["en", "de"] gives "English, Deutsch". */
export function formatLanguages(codes) {
    return codes.map(getLanguageName).join(', ');
}

/** Returns every ISO 639-1 code: the common languages first, then the rest by English name. */
export function listLanguageCodes() {
    const codes = ISO6391.getAllNames().sort().map(ISO6391.getCode);
    return [...new Set([...COMMON_LANGUAGES, ...codes])];
}
