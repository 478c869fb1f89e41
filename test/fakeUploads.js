import { act } from '@testing-library/react-native';

/** @returns {import('Api/schema').components['schemas']['MediaRead']} */
export function buildMedia({ key = 'key-1', kind = 'image', ...overrides } = {}) {
    return {
        key,
        kind,
        url: `/media/${key}/${kind === 'video' ? 'video.mp4' : 'image.webp'}`,
        thumbnail_url: `/media/${key}/thumbnail.webp`,
        width: 1600,
        height: 900,
        duration_seconds: kind === 'video' ? 45 : null,
        is_animated: false,
        ...overrides
    };
}

/**
 * Replaces XMLHttpRequest. Returns the list of sent requests, each of which stays pending until the test calls its
 * `respond(status, body)`, where status 0 is a network failure.
 */
export function startFakeUploads() {
    const uploads = [];

    global.XMLHttpRequest = class extends EventTarget {
        upload = new EventTarget();
        headers = {};
        status = 0;
        isAborted = false;

        open(method, url) {
            Object.assign(this, { method, url });
        }

        setRequestHeader(name, value) {
            this.headers[name] = value;
        }

        getResponseHeader() {
            return null;
        }

        send() {
            uploads.push(this);
        }

        abort() {
            this.isAborted = true;
            this.dispatchEvent(new Event('loadend'));
        }

        reportProgress(loaded, total) {
            return act(async () => this.upload.dispatchEvent(Object.assign(new Event('progress'), { loaded, total })));
        }

        respond(status, body) {
            Object.assign(this, { status, responseText: typeof body === 'string' ? body : JSON.stringify(body) });
            return act(async () => this.dispatchEvent(new Event('loadend')));
        }
    };
    return uploads;
}
