import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCurrentUser, buildPage, buildProfile } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { buildPost } from 'Test/postBuilders';
import { pressButton } from 'Test/pressButton';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { ReportScreen } from '..';

const RECEIPT = { author: buildProfile({ id: 'user-2', handle: 'kitsu_peek' }), is_author_blocked: false };

async function renderFilledReport({ response = RECEIPT, note = 'Sells accounts', user } = {}) {
    const result = await renderScreen(ReportScreen, {
        user,
        params: { targetType: 'post', targetId: 'post-1' },
        routes: { 'POST /reports': response, 'PUT /users/{user_id}/block': null }
    });
    const reason = await screen.findByRole('radio', { name: /Spam or scam/ });
    // Formik validates asynchronously after each change.
    await act(async () => fireEvent.press(reason));
    await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), note));
    return result;
}

async function sendReport() {
    await pressButton('Send report');
    await screen.findByText('Thanks for telling us');
    // Flushes the effect of `usePreventRemove`, which sets state after that render.
    await act(async () => {});
}

it('sends the reason and the note', async () => {
    const { server } = await renderFilledReport();

    await sendReport();

    expect(server.getRequests('POST /reports').map(({ body }) => body)).toEqual([
        { target_type: 'post', target_id: 'post-1', reason: 'spam', note: 'Sells accounts' }
    ]);
});

it('drops the author from cached posts and messages after the offered block', async () => {
    const { queryClient } = await renderFilledReport();
    queryClient.setQueryData(['posts', 'list', 'latest'], { pages: [buildPage([buildPost()])], pageParams: [null] });
    queryClient.setQueryData(['messages', 'chat-1'], { messages: [] });
    await sendReport();

    await pressButton('Block kitsu_peek');
    fireEvent.press((await screen.findAllByText('Block')).at(-1));

    expect(await screen.findByText('You blocked this player.')).toBeOnTheScreen();
    expect(queryClient.getQueryData(['posts', 'list', 'latest']).pages[0].items).toEqual([]);
    expect(queryClient.getQueryData(['messages', 'chat-1'])).toBeUndefined();
});

it('keeps the note when the report is refused', async () => {
    await renderFilledReport({ response: buildErrorResponse(404, 'post_not_found') });

    await pressButton('Send report');

    expect(await screen.findByText('This post is no longer available.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sells accounts')).toBeOnTheScreen();
});

it('refuses a note above 500 characters', async () => {
    await renderFilledReport({ note: 'a'.repeat(501) });

    expect(await screen.findByText('Keep the note to 500 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('disables Send while offline', async () => {
    await renderFilledReport();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('tells a banned user why Send is disabled', async () => {
    await renderFilledReport({ user: buildCurrentUser({ is_banned: true }) });

    expect(screen.getByText(/Your account is banned/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});
