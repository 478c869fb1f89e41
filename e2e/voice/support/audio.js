import { expect } from '../../support/fixtures';

// Root mean square, where full scale is 1. The tone leaves the microphone at 0.21.
const MIN_TONE_LEVEL = 0.1;
const MAX_SILENCE_LEVEL = 0.001;
const MEASUREMENT_SECONDS = 1;

/** Runs in the page. It plays the newest remote stream by itself, so it hears what the relay sends whatever the app does. */
function installProbe({ isMicrophoneDenied }) {
    const audioContext = new AudioContext();
    const probe = { isMicrophoneDenied, audioContext, analyser: audioContext.createAnalyser(), audio: new Audio() };
    window.probe = probe;

    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async () => {
        if (probe.isMicrophoneDenied) {
            throw new DOMException('Permission denied', 'NotAllowedError');
        }
        // Voice processing removes a constant tone.
        return getUserMedia({ audio: { noiseSuppression: false, echoCancellation: false, autoGainControl: false } });
    };
    navigator.permissions.query = async () => ({ state: probe.isMicrophoneDenied ? 'denied' : 'granted' });

    window.RTCPeerConnection = class extends RTCPeerConnection {
        constructor(configuration) {
            super(configuration);
            this.addEventListener('track', ({ streams: [stream] }) => {
                // Chromium decodes a remote stream only while an element plays it.
                Object.assign(probe.audio, { autoplay: true, srcObject: stream });
                probe.source?.disconnect();
                probe.source = audioContext.createMediaStreamSource(stream);
                probe.source.connect(probe.analyser);
            });
        }
    };
}

export async function installAudioProbe(page, { isMicrophoneDenied = false } = {}) {
    await page.evaluate(installProbe, { isMicrophoneDenied });
}

/** Allows the microphone and returns to the app, as a user does from the system's settings. */
export async function allowMicrophone(page) {
    await page.evaluate(() => {
        window.probe.isMicrophoneDenied = false;
        for (const value of ['hidden', 'visible']) {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        }
    });
}

/** Stops the app from muting itself and from hanging up, so that only the server can silence or disconnect it. */
export async function disableClientEnforcement(page) {
    await page.evaluate(() => {
        const { send } = WebSocket.prototype;
        WebSocket.prototype.send = function sendUnmuted(text) {
            send.call(this, text.replace('"is_self_muted":true', '"is_self_muted":false'));
        };
        Object.defineProperty(MediaStreamTrack.prototype, 'enabled', { get: () => true, set() {} });
        RTCPeerConnection.prototype.close = () => {};
    });
}

/** Returns the highest level that the page receives during `MEASUREMENT_SECONDS` of audio. */
function measureLevel(page) {
    return page.evaluate(async (durationSeconds) => {
        const { audioContext, analyser } = window.probe;
        const samples = new Float32Array(analyser.fftSize);
        const endTime = audioContext.currentTime + durationSeconds;
        let level = 0;
        while (audioContext.currentTime < endTime) {
            analyser.getFloatTimeDomainData(samples);
            level = Math.max(level, Math.hypot(...samples) / Math.sqrt(samples.length));
            await new Promise(requestAnimationFrame);
        }
        return level;
    }, MEASUREMENT_SECONDS);
}

export async function expectTone(page) {
    await expect.poll(() => measureLevel(page)).toBeGreaterThan(MIN_TONE_LEVEL);
}

export async function expectSilence(page) {
    await expect.poll(() => measureLevel(page)).toBeLessThan(MAX_SILENCE_LEVEL);
}
