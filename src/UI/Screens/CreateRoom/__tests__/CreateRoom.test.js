import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from 'Test/fakeServer';
import { pressButton } from 'Test/pressButton';
import { renderScreen } from 'Test/renderScreen';
import { buildRoom, buildRoomPage } from 'Test/roomBuilders';

import { CreateRoomScreen } from '..';
import { buildRoomSchema } from '../roomSchema';

const VALID_VALUES = { name: 'Lab', type: 'voice', capacity: '5', rankRange: { minTier: 12, maxTier: 14 } };

function renderForm(response = ({ body }) => buildRoom({ id: body.id, type: 'text' })) {
    return renderScreen(CreateRoomScreen, { routes: { 'GET /me/rooms': buildRoomPage([]), 'POST /rooms': response } });
}

function fillField(label, text) {
    return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

it('creates a room in the player’s region and language, and opens it', async () => {
    const { server, onNavigate } = await renderForm();
    await fillField('Room name', ' Watch party ');
    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Text' })));
    await fillField('Capacity', '200');
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Esports' })));

    await pressButton('Create room');

    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    // The navigator updates its removal guard in an effect that can follow the navigation.
    await act(async () => {});
    const [{ body }] = server.getRequests('POST /rooms');
    expect(onNavigate).toHaveBeenCalledWith('Room', { roomId: body.id });
    expect(body).toMatchObject({
        name: 'Watch party',
        type: 'text',
        topic: 'esports',
        min_tier: 0,
        max_tier: 27,
        region: 'EU',
        language: 'en',
        capacity: 200
    });
});

it('asks for a name and sends nothing without one', async () => {
    const { server } = await renderForm();

    await pressButton('Create room');

    expect(await screen.findByText('Give your room a name.')).toBeOnTheScreen();
    expect(server.getRequests('POST /rooms')).toEqual([]);
});

it('keeps the form after a refusal', async () => {
    await renderForm(buildErrorResponse(403, 'banned'));
    await fillField('Room name', 'Watch party');

    await pressButton('Create room');

    expect(await screen.findByText(/Your account is banned/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Watch party');
});

it.each([
    [{ name: 'a'.repeat(41) }, 'Use 40 characters or fewer.'],
    [{ capacity: '1' }, 'Enter a number from 2 to 10.'],
    [{ capacity: '11' }, 'Enter a number from 2 to 10.'],
    [{ capacity: '2.5' }, 'Enter a number from 2 to 10.'],
    [{ type: 'text', capacity: '201' }, 'Enter a number from 2 to 200.'],
    [{ rankRange: { minTier: 18, maxTier: 27 } }, 'Include your own rank, Gold 2.']
])('refuses %j', (values, message) => {
    expect(() => buildRoomSchema(13).validateSync({ ...VALID_VALUES, ...values })).toThrow(message);
});
