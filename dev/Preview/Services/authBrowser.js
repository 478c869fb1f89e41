import { ServiceError } from 'Services';

const POPUP_FEATURES = 'popup,width=420,height=760';
const CLOSE_POLL_INTERVAL_MS = 200;

/** Resolves to the URL that link.html posts from `popup`, or to null once `popup` is closed. */
function waitForRedirect(popup) {
    return new Promise((resolve) => {
        // A cross-origin window emits no event when it closes.
        const pollTimer = setInterval(() => popup.closed && finishSession(null), CLOSE_POLL_INTERVAL_MS);
        window.addEventListener('message', handleMessage);

        function handleMessage(event) {
            if (event.source === popup && event.origin === window.location.origin) {
                finishSession(event.data.redirectUrl);
            }
        }

        function finishSession(redirectUrl) {
            clearInterval(pollTimer);
            window.removeEventListener('message', handleMessage);
            popup.close();
            resolve(redirectUrl);
        }
    });
}

/** @type {import('Services/interfaces').AuthBrowser} */
export const authBrowser = {
    redirectUri: `${window.location.origin}/link.html`,

    async openAuthSession(url) {
        const popup = window.open(url, '_blank', POPUP_FEATURES);
        if (popup === null) {
            throw new ServiceError('browser_unavailable', 'window.open was blocked by the popup blocker');
        }
        return waitForRedirect(popup);
    }
};
