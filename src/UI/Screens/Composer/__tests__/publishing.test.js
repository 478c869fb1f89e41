import { screen, waitFor } from '@testing-library/react-native';

import { clearPersistedCache } from 'Queries/queryClient';
import { buildCurrentUser } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { echoPost, getButton, pressControl, renderComposer, typePostText } from 'Test/renderComposer';
import { setOnline } from 'Test/renderScreen';

const MATCH = {
    accountId: 'account-1',
    matchId: 'match-1',
    card: {
        queue: 'competitive',
        map_name: 'Ascent',
        agent_name: 'Jett',
        result: 'win',
        team_score: 13,
        opponent_score: 7,
        kills: 20,
        deaths: 0,
        assists: 5,
        acs: 300,
        headshot_percent: 30,
        started_at: '2026-01-01T00:00:00Z'
    }
};

async function restartApp(options) {
    screen.unmount();
    await clearPersistedCache();
    return renderComposer(options);
}

async function publishPost() {
    await pressControl('Publish');
    await screen.findByText('Posted to the feed');
}

it('publishes the text and returns to the feed', async () => {
    const { listPostBodies, onNavigate } = await renderComposer();
    await typePostText('  Clean ace  ');

    await publishPost();

    expect(listPostBodies()).toMatchObject([{ text: 'Clean ace', media_keys: [], lfg: null, match: null }]);
    expect(onNavigate).toHaveBeenCalledWith('Home', { screen: 'Feed' });
});

it.each([
    ['blank text', ' \n ', true],
    ['2,000 emoji', '🔥'.repeat(2000), false],
    ['2,001 characters', 'a'.repeat(2001), true]
])('for %s, sets whether Publish is disabled', async (_, text, isDisabled) => {
    await renderComposer();

    await typePostText(text);

    expect(screen.queryByRole('button', { name: 'Publish', disabled: isDisabled })).toBeOnTheScreen();
});

it('previews the profile’s rank and country with the chosen options, and sends only the options', async () => {
    const { listPostBodies } = await renderComposer();
    await pressControl('Looking for group', 'switch');
    await pressControl('Trio', 'tab');
    await pressControl('Omen', 'checkbox');
    await pressControl('Mode: Competitive');
    await pressControl('Unrated', 'radio');
    expect(screen.getByTestId('lfg-card')).toHaveAccessibleName('Looking for trio · Unrated, Gold 2, Germany, Jett');

    await publishPost();

    expect(listPostBodies()[0].lfg).toEqual({ looking_for: 'trio', agents: ['Jett'], mode: 'unrated' });
});

it('keeps the draft and says why after a refusal', async () => {
    await renderComposer({ routes: { 'POST /posts': buildErrorResponse(429, 'rate_limited') } });
    await typePostText('Clean ace');

    await pressControl('Publish');

    expect(await screen.findByText(/doing that too often/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Clean ace');
});

it('sends the same client id after a 401 and a new sign-in', async () => {
    const first = await renderComposer({ routes: { 'POST /posts': buildErrorResponse(401, 'unauthorized') } });
    await typePostText('Clean ace');
    await pressControl('Publish');
    await waitFor(() => expect(first.services.tokenStore.clearToken).toHaveBeenCalled());
    const second = await restartApp();

    await publishPost();

    expect(second.listPostBodies()).toEqual(first.listPostBodies());
});

it('keeps edits as a new draft when a lost attempt had already published the post', async () => {
    const { server, listPostBodies } = await renderComposer({
        routes: { 'POST /posts': ({ body }) => echoPost({ body: { ...body, text: 'Before the edit' } }) }
    });
    await typePostText('After the edit');
    await pressControl('Publish');
    await screen.findByText(/published before your last edits/);
    server.routes['POST /posts'] = echoPost;

    await publishPost();

    expect(new Set(listPostBodies().map((body) => body.client_id)).size).toBe(2);
});

it('starts empty after publishing', async () => {
    await renderComposer();
    await typePostText('Clean ace');
    await publishPost();

    await restartApp();

    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('');
});

it.each([
    ['Keep draft', 'Clean ace'],
    ['Discard draft', '']
])('after closing with %s, opens with the text "%s"', async (action, expectedText) => {
    await renderComposer();
    await typePostText('Clean ace');
    await pressControl('Close');
    await pressControl(new RegExp(action));

    await restartApp();

    expect(screen.getByLabelText('Post text')).toHaveDisplayValue(expectedText);
});

it('does not show a draft to another user', async () => {
    await renderComposer();
    await typePostText('Clean ace');

    await restartApp({ user: buildCurrentUser({ id: 'user-2' }) });

    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('');
});

it('adds a shared match to the existing draft', async () => {
    await renderComposer();
    await typePostText('Clean ace');
    const { listPostBodies } = await restartApp({ params: { match: MATCH } });

    await publishPost();

    expect(listPostBodies()).toMatchObject([
        { text: 'Clean ace', match: { account_id: 'account-1', match_id: 'match-1' } }
    ]);
});

it('disables Publish while offline', async () => {
    await renderComposer();
    await typePostText('Clean ace');

    await setOnline(false);

    expect(getButton('Publish')).toBeDisabled();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('tells a banned user why Publish is disabled', async () => {
    await renderComposer({ user: buildCurrentUser({ is_banned: true }) });

    await typePostText('Clean ace');

    expect(getButton('Publish')).toBeDisabled();
    expect(screen.getByText(/Your account is banned/)).toBeOnTheScreen();
});
