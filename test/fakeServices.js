import { View } from 'react-native';

/** @returns {import('Services/interfaces').LocalFile} */
export function buildImageFile(overrides) {
    return {
        kind: 'image',
        uri: 'file:///tmp/image.png',
        name: 'image.png',
        mimeType: 'image/png',
        sizeBytes: 200000,
        width: 1200,
        height: 900,
        durationSeconds: null,
        ...overrides
    };
}

/** @returns {import('Services/interfaces').LocalFile} */
export function buildVideoFile(overrides) {
    return buildImageFile({
        kind: 'video',
        uri: 'file:///tmp/video.mp4',
        name: 'video.mp4',
        mimeType: 'video/mp4',
        durationSeconds: 45,
        ...overrides
    });
}

/** A connection whose offer and answer succeed. A test sets `connectionState` and dispatches events on it. */
export function createFakePeerConnection() {
    const connection = Object.assign(new EventTarget(), {
        connectionState: 'new',
        localDescription: null,
        addTrack: jest.fn(),
        addTransceiver: jest.fn(),
        createOffer: createAsyncMock({ type: 'offer', sdp: 'v=0' }),
        setLocalDescription: jest.fn(async (description) => {
            connection.localDescription = description;
        }),
        setRemoteDescription: createAsyncMock(),
        close: jest.fn()
    });
    return connection;
}

export function createFakeMediaStream() {
    const tracks = [{ kind: 'audio', enabled: true, stop: jest.fn() }];
    return { getTracks: () => tracks, getAudioTracks: () => tracks };
}

function createAsyncMock(result) {
    return jest.fn(async () => result);
}

function createTokenStore() {
    let storedToken = null;
    return {
        getToken: jest.fn(async () => storedToken),
        setToken: jest.fn(async (token) => {
            storedToken = token;
        }),
        clearToken: jest.fn(async () => {
            storedToken = null;
        })
    };
}

function createDefaultServices() {
    return {
        config: { apiUrl: 'http://api.test' },
        tokenStore: createTokenStore(),
        splashScreen: { hide: createAsyncMock() },
        authBrowser: { redirectUri: 'offangle://link', openAuthSession: createAsyncMock(null) },
        permissions: {
            check: createAsyncMock('granted'),
            request: createAsyncMock('granted'),
            openSettings: createAsyncMock()
        },
        mediaPicker: {
            pickImages: createAsyncMock([]),
            pickVideo: createAsyncMock(null),
            createFormPart: jest.fn(async (file) => ({ uri: file.uri, name: file.name, type: file.mimeType }))
        },
        viewCapture: { captureImage: createAsyncMock(buildImageFile()) },
        photoLibrary: { saveImage: createAsyncMock() },
        sharing: { shareImage: createAsyncMock(), shareText: createAsyncMock() },
        clipboard: { setText: createAsyncMock() },
        passkeys: { isSupported: jest.fn(() => true), create: createAsyncMock(null), get: createAsyncMock(null) },
        VideoPlayer: (props) => <View testID='video-player' {...props} />,
        voice: {
            createPeerConnection: jest.fn(createFakePeerConnection),
            getMicrophoneStream: jest.fn(async () => createFakeMediaStream()),
            releaseMicrophoneStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
            playRemoteStream: jest.fn(() => jest.fn()),
            startAudioSession: createAsyncMock(),
            stopAudioSession: createAsyncMock(),
            setSpeakerOn: jest.fn()
        },
        billing: { listPlans: createAsyncMock([]), purchase: createAsyncMock(null), restore: createAsyncMock([]) },
        push: { register: createAsyncMock(null), onMessage: jest.fn(() => jest.fn()) },
        AdSlot: (props) => <View testID='ad-slot' {...props} />
    };
}

/**
 * Returns services whose methods are Jest mocks. Permissions are granted, and pickers and prompts are cancelled.
 *
 * @param {object} [overrides] Merged into each service, as in `{ permissions: { check: async () => 'denied' } }`.
 * @returns {import('Services/interfaces').Services}
 */
export function createFakeServices(overrides = {}) {
    const services = createDefaultServices();
    for (const [name, override] of Object.entries(overrides)) {
        services[name] = typeof override === 'function' ? override : { ...services[name], ...override };
    }
    return services;
}
