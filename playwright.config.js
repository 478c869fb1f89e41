import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 240000;
const VITE_CONFIG = '--config dev/Preview/vite.config.mjs --logLevel warn';
const SCREEN_WIDTH = Number(process.env.SCREEN_WIDTH ?? 390);

const chromiumPath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const serverProcess = {
    cwd: 'server',
    env: SERVER_ENVIRONMENT,
    timeout: STARTUP_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGINT', timeout: 3000 }
};

export default defineConfig({
    outputDir: 'build/playwright',
    // Every test empties the one database.
    workers: 1,
    timeout: 90000,
    expect: { timeout: 15000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: SCREEN_WIDTH, height: 844 },
        actionTimeout: 20000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: chromiumPath }
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'voice/**'] },
        { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } }
    ],
    webServer: [
        {
            ...serverProcess,
            name: 'api',
            command: `.venv/bin/python -m dev.prepare --empty && .venv/bin/uvicorn dev.main:app --port ${API_PORT} --log-level warning --ws-max-size 65536`,
            url: `${API_URL}/health`
        },
        {
            ...serverProcess,
            name: 'worker',
            command: '.venv/bin/celery --app dev.main:worker worker --concurrency 2 --without-mingle --without-gossip',
            wait: { stdout: /\[queues\]/ }
        },
        {
            ...serverProcess,
            name: 'mail',
            command: '.venv/bin/python -m dev.mail_inbox',
            port: Number(SERVER_ENVIRONMENT.SMTP_PORT)
        },
        {
            name: 'preview',
            command: `vite build ${VITE_CONFIG} && vite preview ${VITE_CONFIG} --port ${PREVIEW_PORT}`,
            // Development builds of React report the mistakes that these tests must catch.
            env: { VITE_API_URL: API_URL, NODE_ENV: 'development' },
            url: PREVIEW_URL,
            reuseExistingServer: !process.env.CI,
            timeout: STARTUP_TIMEOUT_MS
        }
    ]
});
