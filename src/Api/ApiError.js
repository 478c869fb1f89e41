const CODES_BY_STATUS = { 401: 'unauthorized', 413: 'payload_too_large', 429: 'rate_limited' };

/** A failed request. `code` is the server's stable error code, or 'network' (with `status` 0) if nothing answered. */
export class ApiError extends Error {
    constructor({ status, code, detail, retryAfterSeconds = null }) {
        super(detail);
        this.name = 'ApiError';
        this.status = status;
        this.code = code;
        this.retryAfterSeconds = retryAfterSeconds;
    }
}

export function createNetworkError(detail) {
    return new ApiError({ status: 0, code: 'network', detail });
}

/**
 * @param {object} response
 * @param {number} response.status
 * @param {import('./schema').components['schemas']['ErrorRead'] | string} [response.body] Text if a proxy answered.
 * @param {string | null} [response.retryAfter] The Retry-After header.
 */
export function createResponseError({ status, body, retryAfter }) {
    return new ApiError({
        status,
        code: body?.code ?? CODES_BY_STATUS[status] ?? 'service_unavailable',
        detail: body?.detail ?? `request failed with status=${status}`,
        retryAfterSeconds: Number(retryAfter) || null
    });
}

/** Whether repeating the same request could succeed. */
export function isTransientError(error) {
    return error.status === 0 || error.status >= 500;
}
