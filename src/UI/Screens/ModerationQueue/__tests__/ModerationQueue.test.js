import { screen } from '@testing-library/react-native';

import { buildPage } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { buildCase } from 'Test/moderationBuilders';
import { pressButton } from 'Test/pressButton';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { ModerationQueueScreen } from '..';

const LIST_ROUTE = 'GET /moderation-cases';
const RESOLUTION_ROUTE = 'PUT /moderation-cases/{case_id}/resolution';

async function renderQueue(moderationCase, resolutionResponse = null) {
    const result = await renderScreen(ModerationQueueScreen, {
        routes: { [LIST_ROUTE]: buildPage([moderationCase]), [RESOLUTION_ROUTE]: resolutionResponse }
    });
    await screen.findByText('Accounts for sale');
    return result;
}

it.each([
    ['Dismiss', 'Dismiss reports', 'dismissed'],
    ['Hide', 'Hide it', 'hidden'],
    ['Ban', 'Ban player', 'banned']
])('resolves the case with %s after a confirmation', async (action, confirmation, resolution) => {
    const { server } = await renderQueue(buildCase());
    server.routes[LIST_ROUTE] = buildPage([]);

    await pressButton(action);
    await pressButton(confirmation);

    expect(await screen.findByText('All clear')).toBeOnTheScreen();
    expect(server.getRequests(RESOLUTION_ROUTE).map(({ body }) => body)).toEqual([{ resolution }]);
});

it('says that hiding a room closes it', async () => {
    await renderQueue(buildCase({ target_type: 'room' }));

    await pressButton('Hide');

    expect(await screen.findByText('Close this room?')).toBeOnTheScreen();
});

it('says when another moderator decided first', async () => {
    await renderQueue(buildCase(), buildErrorResponse(409, 'case_resolved'));

    await pressButton('Hide');
    await pressButton('Hide it');

    expect(await screen.findByText('Another moderator has already decided this.')).toBeOnTheScreen();
});

it('shows a decision whose moderator was deleted', async () => {
    await renderQueue(buildCase({ resolution: 'hidden', resolved_at: '2026-01-04T12:00:00Z' }));

    expect(screen.getByText(/^Hidden by a former moderator/)).toBeOnTheScreen();
});

it('disables decisions while offline', async () => {
    await renderQueue(buildCase());

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Ban' })).toBeDisabled();
});
