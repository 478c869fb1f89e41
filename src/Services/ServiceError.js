/** A device failure that the user is told about. Like an API error, its `code` is a key under `errors` in the locale. */
export class ServiceError extends Error {
    /**
     * @param {string} code
     * @param {string} message
     */
    constructor(code, message) {
        super(message);
        this.name = 'ServiceError';
        this.code = code;
    }
}
