import i18next from 'i18next';

/** Returns the user's wording for an error's stable `code`. */
export function getErrorMessage(error) {
    return i18next.t([`errors.${error.code}`, 'errors.unknown']);
}
