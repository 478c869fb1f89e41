import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { POSTS_KEY } from 'Queries/postCache';
import { buildPage } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { buildPost } from 'Test/postBuilders';
import { renderScreen } from 'Test/renderScreen';
import { AuthorLine } from 'UI/Widgets/AuthorLine';
import { FeedScreen } from '..';

// PostCard renders AuthorLine unconditionally, so its calls count the card's renders.
jest.mock('UI/Widgets/AuthorLine', () => ({ AuthorLine: jest.fn(() => null) }));

const LIKE_ROUTE = 'PUT /posts/{post_id}/like';
const UNLIKE_ROUTE = 'DELETE /posts/{post_id}/like';
const LIKED = { is_liked: true, like_count: 19 };

/** A route that answers when the test calls `respond`. */
function createDeferredRoute() {
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    return { route: () => response, respond: (result) => act(async () => resolveResponse(result)) };
}

async function renderFeed(routes, posts = [buildPost()]) {
    const result = await renderScreen(FeedScreen, { routes: { 'GET /posts': buildPage(posts), ...routes } });
    await findButton('Like, 18 likes');
    return {
        ...result,
        waitUntilIdle: () =>
            waitFor(() => expect(result.queryClient.isMutating() + result.queryClient.isFetching()).toBe(0))
    };
}

function findButton(name) {
    return screen.findByRole('button', { name });
}

it('shows a like before the server answers', async () => {
    await renderFeed({ [LIKE_ROUTE]: createDeferredRoute().route });

    fireEvent.press(await findButton('Like, 18 likes'));

    expect(await findButton('Unlike, 19 likes')).toBeOnTheScreen();
});

it('rolls back a refused like and says why', async () => {
    const like = createDeferredRoute();
    await renderFeed({ [LIKE_ROUTE]: like.route });
    fireEvent.press(await findButton('Like, 18 likes'));
    await findButton('Unlike, 19 likes');

    await like.respond(buildErrorResponse(403, 'banned'));

    expect(await findButton('Like, 18 likes')).toBeOnTheScreen();
    expect(screen.getByText(/Your account is banned/)).toBeOnTheScreen();
});

it('removes a post when a like finds it deleted', async () => {
    await renderFeed({ [LIKE_ROUTE]: buildErrorResponse(404, 'post_not_found') });

    fireEvent.press(await findButton('Like, 18 likes'));

    await waitFor(() => expect(screen.queryByText('Pushing for Plat tonight.')).toBeNull());
});

it('sends rapid taps one at a time and ends on the last one', async () => {
    const like = createDeferredRoute();
    const { server, waitUntilIdle } = await renderFeed({
        [LIKE_ROUTE]: like.route,
        [UNLIKE_ROUTE]: { is_liked: false, like_count: 18 }
    });
    for (const name of ['Like, 18 likes', 'Unlike, 19 likes', 'Like, 18 likes', 'Unlike, 19 likes']) {
        fireEvent.press(await findButton(name));
    }
    expect(server.getRequests(UNLIKE_ROUTE)).toHaveLength(0);

    await like.respond(LIKED);
    await waitUntilIdle();

    expect(server.getRequests(UNLIKE_ROUTE)).toHaveLength(2);
    expect(await findButton('Like, 18 likes')).toBeOnTheScreen();
});

it('keeps a like when an older read of the feed arrives after it', async () => {
    const read = createDeferredRoute();
    const { server, queryClient, waitUntilIdle } = await renderFeed({ [LIKE_ROUTE]: LIKED });
    server.routes['GET /posts'] = read.route;
    queryClient.invalidateQueries({ queryKey: POSTS_KEY });
    fireEvent.press(await findButton('Like, 18 likes'));
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));

    await read.respond(buildPage([buildPost({ text: 'Reloaded' })]));
    await waitUntilIdle();

    expect(await screen.findByText('Reloaded')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlike, 19 likes' })).toBeOnTheScreen();
});

it('shows a like in another list that holds the post', async () => {
    const { waitUntilIdle } = await renderFeed({ [LIKE_ROUTE]: LIKED });
    fireEvent.press(screen.getByRole('tab', { name: 'Following' }));
    fireEvent.press(await findButton('Like, 18 likes'));
    await waitUntilIdle();

    fireEvent.press(screen.getByRole('tab', { name: 'Latest' }));

    expect(await findButton('Unlike, 19 likes')).toBeOnTheScreen();
});

it('renders only the liked card', async () => {
    const otherPosts = ['post-2', 'post-3'].map((id) => buildPost({ id, author: { id }, like_count: 0 }));
    const { waitUntilIdle } = await renderFeed({ [LIKE_ROUTE]: { is_liked: true, like_count: 25 } }, [
        buildPost(),
        ...otherPosts
    ]);
    await waitFor(() => expect(screen.getAllByRole('button', { name: 'Like, 0 likes' })).toHaveLength(2));
    await waitUntilIdle();
    AuthorLine.mockClear();

    fireEvent.press(await findButton('Like, 18 likes'));
    await findButton('Unlike, 25 likes');

    expect(AuthorLine.mock.calls.map(([props]) => props.author.id)).toEqual(['user-2']);
});
