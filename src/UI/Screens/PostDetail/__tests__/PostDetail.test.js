import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildProfile } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { buildComment, buildPost } from 'Test/postBuilders';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { PagedList } from 'UI/Components';
import { PostDetailScreen } from '..';

const CREATE_ROUTE = 'POST /posts/{post_id}/comments';

function renderPostDetail(routes) {
    return renderScreen(PostDetailScreen, {
        params: { postId: 'post-1' },
        routes: {
            'GET /posts/{post_id}': buildPost(),
            'GET /posts/{post_id}/comments': buildPage([buildComment()]),
            [CREATE_ROUTE]: ({ body }) => buildComment({ id: 'comment-2', author: buildProfile(), text: body.text }),
            ...routes
        }
    });
}

async function typeComment(text) {
    await screen.findByText('On in twenty.');
    fireEvent.changeText(screen.getByLabelText('Your comment'), text);
}

function getSendButton() {
    return screen.getByRole('button', { name: 'Send comment' });
}

it('lists a sent comment and clears the field', async () => {
    await renderPostDetail();
    await typeComment('Count me in');

    fireEvent.press(getSendButton());

    expect(await screen.findByText('Count me in')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(''));
});

it('lists comments from the oldest and loads earlier ones above them', async () => {
    const buildComments = (...texts) => texts.map((text) => buildComment({ id: text, text }));
    await renderPostDetail({
        'GET /posts/{post_id}/comments': ({ query }) =>
            query.cursor
                ? buildPage(buildComments('Reply 1'))
                : { items: buildComments('Reply 3', 'Reply 2'), next_cursor: 'cursor-1' }
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Show earlier comments' }));

    await screen.findByText('Reply 1');
    expect(screen.UNSAFE_getByType(PagedList).props.data.map(({ text }) => text)).toEqual([
        'Reply 1',
        'Reply 2',
        'Reply 3'
    ]);
    expect(screen.queryByRole('button', { name: 'Show earlier comments' })).toBeNull();
});

it('keeps a refused comment and resends it with the same id', async () => {
    const { server } = await renderPostDetail({ [CREATE_ROUTE]: buildErrorResponse(429, 'rate_limited') });
    await typeComment('Count me in');
    fireEvent.press(getSendButton());
    await screen.findByText(/doing that too often/);

    fireEvent.press(getSendButton());

    await waitFor(() => expect(server.getRequests(CREATE_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = server.getRequests(CREATE_ROUTE);
    expect(secondRequest.body).toEqual({ client_id: firstRequest.body.client_id, text: 'Count me in' });
});

it('explains a ban and keeps the comment', async () => {
    await renderPostDetail({ [CREATE_ROUTE]: buildErrorResponse(403, 'banned') });
    await typeComment('Count me in');

    fireEvent.press(getSendButton());

    expect(await screen.findByText(/Your account is banned/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Count me in');
});

it('accepts 500 emoji and refuses 501', async () => {
    await renderPostDetail();

    await typeComment('🎯'.repeat(500));
    expect(getSendButton()).toBeEnabled();

    await typeComment('🎯'.repeat(501));
    expect(getSendButton()).toBeDisabled();
});

it('disables Send while offline', async () => {
    await renderPostDetail();
    await typeComment('Count me in');

    await setOnline(false);

    expect(getSendButton()).toBeDisabled();
});

it('removes an own comment after confirmation', async () => {
    await renderPostDetail({
        'GET /posts/{post_id}/comments': buildPage([buildComment({ author: buildProfile() })]),
        'DELETE /comments/{comment_id}': null
    });

    for (const name of ['Comment options', 'Delete comment', 'Delete']) {
        fireEvent.press(await screen.findByRole('button', { name }));
    }

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

it('says that a deleted post is unavailable', async () => {
    await renderPostDetail({ 'GET /posts/{post_id}': buildErrorResponse(404, 'post_not_found') });

    expect(await screen.findByText('Post unavailable')).toBeOnTheScreen();
});
