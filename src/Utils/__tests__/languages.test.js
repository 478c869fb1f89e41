import { formatLanguages, listLanguageCodes } from '../languages';

it('names each language in that language', () => {
    expect(formatLanguages(['en', 'de', 'ko'])).toBe('English, Deutsch, 한국어');
});

it('keeps an unknown code', () => {
    expect(formatLanguages(['xx'])).toBe('xx');
});

it('lists common languages first', () => {
    expect(listLanguageCodes().slice(0, 3)).toEqual(['en', 'de', 'fr']);
});
