import i18next from 'i18next';

/** Returns the user's wording for an error's stable `code`. */
export function getErrorMessage(error) {
    // Each strings file may hold an `errors` object.
    const sections = Object.keys(i18next.getResourceBundle('en', 'translation'));
    return i18next.t([...sections.map((section) => `${section}.errors.${error.code}`), 'app.errors.unknown']);
}
