/** Lowercases `text` and removes accents, and straightens the apostrophes that iOS keyboards type. */
function normalizeText(text) {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/’/g, "'")
        .toLowerCase();
}

/** @returns {import('.').Option<unknown>[]} The options that contain `query`, with labels that start with it first. */
export function searchOptions(options, query) {
    const normalizedQuery = normalizeText(query.trim());
    if (!normalizedQuery) {
        return options;
    }
    const prefixMatches = [];
    const otherMatches = [];
    for (const option of options) {
        const searchText = normalizeText([option.label, option.subtitle, option.keywords].join(' '));
        if (searchText.startsWith(normalizedQuery)) {
            prefixMatches.push(option);
        } else if (searchText.includes(normalizedQuery)) {
            otherMatches.push(option);
        }
    }
    return [...prefixMatches, ...otherMatches];
}
