import { createNetworkError, createResponseError } from './ApiError';

// Since the last progress event, so that a slow but moving upload continues. It also covers the server's conversion.
const STALL_TIMEOUT_MS = 60000;

function parseBody(text) {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

/**
 * Sends a file as multipart form data. It uses XMLHttpRequest because `fetch` reports no upload progress.
 * Resolves to the response body, and rejects with an ApiError, which it also reports to the session unless cancelled.
 *
 * @param {ReturnType<typeof import('./createApi').createApi>} api
 * @param {object} options
 * @param {'POST' | 'PUT'} options.method
 * @param {string} options.path With its query string.
 * @param {object} options.formPart From `mediaPicker.createFormPart`.
 * @param {(fraction: number) => void} [options.onProgress] Receives 0 to 1.
 * @param {AbortSignal} [options.signal] Cancels the upload.
 */
export function sendFile(api, { method, path, formPart, onProgress, signal }) {
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        const abortRequest = () => request.abort();
        let stallTimer;

        function restartStallTimer() {
            clearTimeout(stallTimer);
            stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        }

        function handleLoadEnd() {
            clearTimeout(stallTimer);
            signal?.removeEventListener('abort', abortRequest);
            const { status } = request;
            const body = status ? parseBody(request.responseText) : undefined;
            if (body && status < 300) {
                resolve(body);
                return;
            }
            const error = status
                ? createResponseError({ status, body, retryAfter: request.getResponseHeader('Retry-After') })
                : createNetworkError(`${method} ${path} failed, stalled or was cancelled`);
            if (!signal?.aborted) {
                api.reportError(error);
            }
            reject(error);
        }

        if (signal?.aborted) {
            handleLoadEnd();
            return;
        }
        const formData = new FormData();
        formData.append('file', formPart);
        request.open(method, api.baseUrl + path);
        request.setRequestHeader('Authorization', `Bearer ${api.token}`);
        request.upload.addEventListener('progress', ({ loaded, total }) => {
            restartStallTimer();
            onProgress?.(total > 0 ? Math.min(loaded / total, 1) : 0);
        });
        request.addEventListener('loadend', handleLoadEnd);
        signal?.addEventListener('abort', abortRequest);
        restartStallTimer();
        request.send(formData);
    });
}
