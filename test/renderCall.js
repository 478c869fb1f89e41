import { act, waitFor } from '@testing-library/react-native';

import { CallProvider, useCall } from 'Queries/call';
import { useRoomEvents } from 'Queries/roomEvents';
import { useErrorToast } from 'UI/Widgets';

import { buildPage, buildProfile } from './builders';
import { renderScreen } from './renderScreen';
import { buildRoom, buildRoomMember, ROOM_OWNER } from './roomBuilders';

/**
 * Renders `Component` with the joined voice room as its `room` prop, inside the call's provider.
 *
 * @param {import('react').ComponentType} Component
 * @param {object} [options] Those of `renderScreen`, and `room`, which overrides fields of the room.
 */
export async function renderCall(Component, { room: roomOverrides, routes, frameHandlers, ...options } = {}) {
    const members = [buildRoomMember(ROOM_OWNER), buildRoomMember(buildProfile())];
    const room = buildRoom({ capacity: 8, is_member: true, members, ...roomOverrides });

    function Content() {
        const joinedRoom = useCall().room;
        return joinedRoom ? <Component room={joinedRoom} /> : null;
    }

    function Root() {
        useRoomEvents();
        return (
            <CallProvider onError={useErrorToast()}>
                <Content />
            </CallProvider>
        );
    }

    const result = await renderScreen(Root, {
        routes: { 'GET /me/rooms': buildPage([room]), 'GET /rooms/{room_id}': room, ...routes },
        frameHandlers: { audio_offer: () => ({ type: 'audio_answer', sdp: 'v=0 answer' }), ...frameHandlers },
        ...options
    });
    const getPeerConnections = () => result.services.voice.createPeerConnection.mock.results.map(({ value }) => value);

    async function setPeerState(peerConnection, connectionState) {
        await act(async () => {
            Object.assign(peerConnection, { connectionState }).dispatchEvent(new Event('connectionstatechange'));
        });
    }

    return {
        ...result,
        getPeerConnections,
        setPeerState,
        getMicrophoneTrack: async () =>
            (await result.services.voice.getMicrophoneStream.mock.results.at(-1).value).getTracks()[0],
        /** Waits until an open peer connection has the relay's answer, then connects and returns it. */
        async connectAudio() {
            await waitFor(() => {
                expect(getPeerConnections().at(-1)?.setRemoteDescription).toHaveBeenCalled();
                expect(getPeerConnections().at(-1).close).not.toHaveBeenCalled();
            });
            await setPeerState(getPeerConnections().at(-1), 'connected');
            return getPeerConnections().at(-1);
        }
    };
}
