import { t } from 'i18next';
import { array, object, string } from 'yup';

import { MAX_BIO_LENGTH, MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from 'Constants/profile';
import { buildMaxLengthTest } from 'Utils/text';

/** Returns a Yup message that is translated when the rule fails, with the rule's `min` or `max`. */
function buildMessage(key) {
    return ({ min, max }) => t(`profileForm.${key}`, { min, max });
}

export const HANDLE_SCHEMA = string()
    .required(buildMessage('handleRequired'))
    .matches(/^\w*$/, buildMessage('handleCharacters'))
    .min(MIN_HANDLE_LENGTH, buildMessage('handleTooShort'))
    .max(MAX_HANDLE_LENGTH, buildMessage('handleTooLong'));

export const PROFILE_SCHEMA = object({
    handle: HANDLE_SCHEMA,
    country: string().required(buildMessage('countryRequired')),
    region: string().required(buildMessage('regionRequired')),
    languages: array().min(1, buildMessage('languageRequired')),
    playstyle: string().required(buildMessage('playstyleRequired')),
    bio: string().test(buildMaxLengthTest(MAX_BIO_LENGTH, buildMessage('bioTooLong')))
});
