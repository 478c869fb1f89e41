import { AppRegistry, NativeModules } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { request } from 'react-native-permissions';
import { render, screen } from '@testing-library/react-native';

import { VideoPlayer } from '../VideoPlayer';
import { voice } from '../voice';
import { setPlatform } from './setPlatform';

jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
    AppRegistry: { registerHeadlessTask: jest.fn() }
}));
jest.mock('react-native-incall-manager', () => ({
    start: jest.fn(),
    stop: jest.fn(),
    setForceSpeakerphoneOn: jest.fn()
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webrtc', () => ({}));

const NOTIFICATION = { title: 'Ranked grind', body: 'Voice room' };
const [, getHeadlessTask] = AppRegistry.registerHeadlessTask.mock.calls.find(([taskKey]) => taskKey === 'VoiceCall');

function waitForMicrotasks() {
    return new Promise(setImmediate);
}

beforeEach(() => {
    jest.clearAllMocks();
    NativeModules.VoiceCall = { startService: jest.fn() };
});

afterEach(async () => {
    await voice.stopAudioSession();
    jest.restoreAllMocks();
});

it('starts and stops the audio session on iOS without the Android service', async () => {
    await voice.startAudioSession(NOTIFICATION);
    await voice.stopAudioSession();

    expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
    expect(InCallManager.stop).toHaveBeenCalledTimes(1);
    expect(NativeModules.VoiceCall.startService).not.toHaveBeenCalled();
});

it('ignores a stop with no active session', async () => {
    await voice.stopAudioSession();

    expect(InCallManager.stop).not.toHaveBeenCalled();
});

it.each([
    [true, null],
    [false, false]
])('maps setSpeakerOn(%p) to the route flag %p', (isOn, expectedFlag) => {
    voice.setSpeakerOn(isOn);

    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(expectedFlag);
});

it('plays a video with sound outside a call', () => {
    render(<VideoPlayer uri='https://api.example.com/clip.mp4' accessibilityLabel='Clip' />);

    expect(screen.getByLabelText('Clip')).toHaveProp('muted', false);
});

it('mutes a video during a call', async () => {
    await voice.startAudioSession(NOTIFICATION);

    render(<VideoPlayer uri='https://api.example.com/clip.mp4' accessibilityLabel='Clip' />);

    expect(screen.getByLabelText('Clip')).toHaveProp('muted', true);
});

describe('on Android', () => {
    beforeEach(() => setPlatform('android', 35));

    it('starts the foreground service when Bluetooth is denied', async () => {
        request.mockResolvedValueOnce('blocked');

        await voice.startAudioSession(NOTIFICATION);

        expect(NativeModules.VoiceCall.startService).toHaveBeenCalledWith('Ranked grind', 'Voice room');
    });

    it('runs the headless task until the session stops', async () => {
        const onTaskFinish = jest.fn();
        await voice.startAudioSession(NOTIFICATION);
        getHeadlessTask()().then(onTaskFinish);
        await waitForMicrotasks();
        expect(onTaskFinish).not.toHaveBeenCalled();

        await voice.stopAudioSession();
        await waitForMicrotasks();

        expect(onTaskFinish).toHaveBeenCalledTimes(1);
    });

    it('leaves nothing running when stopped during the Bluetooth prompt', async () => {
        request.mockImplementationOnce(() => voice.stopAudioSession());

        await voice.startAudioSession(NOTIFICATION);

        expect(InCallManager.start).not.toHaveBeenCalled();
        await expect(getHeadlessTask()()).resolves.toBeUndefined();
    });

    it('rejects with audio_session_failed when the service cannot start', async () => {
        NativeModules.VoiceCall.startService.mockRejectedValue(new Error('app is in background'));

        await expect(voice.startAudioSession(NOTIFICATION)).rejects.toMatchObject({ code: 'audio_session_failed' });
        expect(InCallManager.start).not.toHaveBeenCalled();
    });
});

it('frees the native resources of a microphone stream', () => {
    const stream = { release: jest.fn() };

    voice.releaseMicrophoneStream(stream);

    expect(stream.release).toHaveBeenCalledTimes(1);
});
