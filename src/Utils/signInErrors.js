import { t } from 'i18next';

import { getErrorMessage } from './errors';
import { formatDuration } from './time';

/** Words a failed request for a sign-in code, with the wait when the server names one. */
export function getCodeRequestErrorMessage(error) {
    if (error.code === 'invalid_request') {
        return t('signIn.emailInvalid');
    }
    if (error.code === 'rate_limited' && error.retryAfterSeconds) {
        return t('signIn.tooManyCodes', { duration: formatDuration(error.retryAfterSeconds) });
    }
    return getErrorMessage(error);
}
