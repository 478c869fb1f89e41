import { getCountryName, listCountryCodes } from '../countries';

it.each([
    ['DE', 'Germany'],
    ['KR', 'South Korea'],
    ['US', 'United States'],
    ['ZZ', 'ZZ']
])('names country %p as %p', (code, expected) => {
    expect(getCountryName(code)).toBe(expected);
});

it('sorts an accented name with its base letter', () => {
    expect(listCountryCodes().slice(0, 3)).toEqual(['AF', 'AX', 'AL']);
});
