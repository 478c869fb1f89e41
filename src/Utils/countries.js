import english from 'i18n-iso-countries/langs/en.json';

const NAMES_BY_CODE = english.countries;

// Replaces the ISO names that are too formal to be found in an alphabetical list.
const COMMON_NAMES = {
    CN: 'China',
    FM: 'Micronesia',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MK: 'North Macedonia',
    PS: 'Palestine',
    RU: 'Russia',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
    VA: 'Vatican City'
};

/** Returns every known name of an ISO 3166 alpha-2 code, the display name first. */
export function listCountryNames(code) {
    return [COMMON_NAMES[code] ?? [], NAMES_BY_CODE[code] ?? code].flat();
}

/** "DE" gives "Germany". An unknown code is returned as it is. */
export function getCountryName(code) {
    return listCountryNames(code)[0];
}

/** Returns every ISO 3166 alpha-2 code, ordered by display name. */
export function listCountryCodes() {
    const { compare } = new Intl.Collator('en');
    return Object.keys(NAMES_BY_CODE).sort((left, right) => compare(getCountryName(left), getCountryName(right)));
}
