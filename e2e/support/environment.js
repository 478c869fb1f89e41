const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 18000);

export const API_PORT = BASE_PORT;
export const PREVIEW_PORT = BASE_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The variables of the server processes, which keep these tests away from the development data. */
export const SERVER_ENVIRONMENT = {
    DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgresql://localhost/offangle_e2e',
    REDIS_URL: process.env.E2E_REDIS_URL ?? 'redis://localhost:6379/2',
    MEDIA_STORAGE_URL: '../build/e2e_media',
    // Nothing listens there, so these tests run without audio even while the development relay is up.
    JANUS_URL: `ws://127.0.0.1:${BASE_PORT + 3}`,
    API_PORT: String(API_PORT),
    PREVIEW_PORT: String(PREVIEW_PORT),
    SMTP_PORT: String(BASE_PORT + 2)
};
