import path from 'node:path';
import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { TONE_PATH } from './support/tone';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const REDIS_PORT = 6379;

// The namespace has its own ports, and reaches PostgreSQL only through its Unix socket.
const NAMESPACE_ENVIRONMENT = {
    DATABASE_URL: process.env.VOICE_DATABASE_URL ?? 'postgresql:///offangle_voice?host=/var/run/postgresql',
    REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}/0`,
    JANUS_URL: 'ws://127.0.0.1:8188'
};

const [api, preview] = ['api', 'preview'].map((name) => baseConfig.webServer.find((server) => server.name === name));

export default defineConfig({
    ...baseConfig,
    outputDir: path.join(PROJECT_DIRECTORY, 'build/playwright_voice'),
    globalSetup: './support/tone.js',
    timeout: 180000,
    expect: { timeout: 30000 },
    use: {
        ...baseConfig.use,
        launchOptions: {
            ...baseConfig.use.launchOptions,
            args: [
                '--use-fake-device-for-media-stream',
                '--use-fake-ui-for-media-stream',
                `--use-file-for-fake-audio-capture=${TONE_PATH}`,
                '--autoplay-policy=no-user-gesture-required'
            ]
        }
    },
    projects: [
        // Without a GPU, the speaking animation takes CPU time from the audio.
        { name: 'audio', testMatch: 'audio.spec.js', use: { contextOptions: { reducedMotion: 'reduce' } } },
        { name: 'screenshots', testMatch: 'screenshots.spec.js', use: { deviceScaleFactor: 2 } }
    ],
    webServer: [
        { name: 'redis', command: `redis-server --bind 127.0.0.1 --port ${REDIS_PORT} --save ''`, port: REDIS_PORT },
        { ...api, cwd: path.join(PROJECT_DIRECTORY, api.cwd), env: { ...api.env, ...NAMESPACE_ENVIRONMENT } },
        { ...preview, cwd: PROJECT_DIRECTORY }
    ]
});
