import createClient from 'openapi-fetch';

import { createNetworkError, createResponseError } from './ApiError';

const REQUEST_TIMEOUT_MS = 12000;

async function fetchWithTimeout(request) {
    // React Native has no AbortSignal.timeout.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
        return await fetch(request, { signal: controller.signal });
    } finally {
        clearTimeout(timer);
    }
}

/**
 * Returns the HTTP client. A method takes a path of the OpenAPI file and openapi-fetch's options, resolves to the
 * response body (null for 204), and rejects with an ApiError.
 *
 * @example
 * const post = await api.get('/posts/{post_id}', { params: { path: { post_id: postId } } });
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {string | null} options.token
 * @param {(error: import('./ApiError').ApiError) => void} options.onError Receives every failure.
 */
export function createApi({ baseUrl, token, onError }) {
    /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
    const client = createClient({
        baseUrl,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        fetch: fetchWithTimeout
    });

    async function sendRequest(method, path, options) {
        const { data, error, response } = await client.request(method, path, options).catch((cause) => {
            throw createNetworkError(`${method} ${path} failed: ${cause.message}`);
        });
        if (!response.ok) {
            const retryAfter = response.headers.get('Retry-After');
            throw createResponseError({ status: response.status, body: error, retryAfter });
        }
        return data ?? null;
    }

    function bindMethod(method) {
        return (path, options) =>
            sendRequest(method, path, options).catch((error) => {
                onError(error);
                throw error;
            });
    }

    return {
        get: bindMethod('GET'),
        post: bindMethod('POST'),
        put: bindMethod('PUT'),
        patch: bindMethod('PATCH'),
        delete: bindMethod('DELETE'),
        // For transports other than fetch: uploads and the socket.
        baseUrl,
        token,
        reportError: onError
    };
}
