import { screen } from '@testing-library/react-native';

import { useStartCall } from 'Queries/call';
import { pressButton } from 'Test/pressButton';
import { renderCall } from 'Test/renderCall';

import { CallStripLayout } from '..';

async function renderLayout(route) {
    const call = await renderCall(function LayoutOfStartedCall({ room }) {
        useStartCall(room.id);
        return <CallStripLayout route={route} />;
    });
    await call.connectAudio();
    return call;
}

it.each([{ name: 'Chat' }, { name: 'Room', params: { roomId: 'room-2' } }])(
    'shows that the microphone is on above $name',
    async (route) => {
        await renderLayout(route);

        expect(screen.getByRole('button', { name: 'Return to Retake lab, Mic on' })).toBeVisible();
    }
);

it.each([{ name: 'Home' }, { name: 'Room', params: { roomId: 'room-1' } }])(
    'is hidden above $name, which has call controls',
    async (route) => {
        await renderLayout(route);

        expect(screen.queryByText('Retake lab')).toBeNull();
    }
);

it('mutes the microphone', async () => {
    const { getMicrophoneTrack } = await renderLayout({ name: 'Chat' });

    await pressButton('Mute');

    expect(screen.getByText('Muted')).toBeVisible();
    expect((await getMicrophoneTrack()).enabled).toBe(false);
});
