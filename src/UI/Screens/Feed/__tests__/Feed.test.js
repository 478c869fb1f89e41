import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFeedKey } from 'Queries/postCache';
import { buildPage, buildProfile } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { buildMedia } from 'Test/fakeUploads';
import { buildComment, buildPost } from 'Test/postBuilders';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { FeedScreen } from '..';

const OWN_POST = buildPost({ author: buildProfile(), text: 'My own post' });

function renderFeed(posts, routes) {
    return renderScreen(FeedScreen, {
        routes: { 'GET /posts': buildPage(posts), 'GET /game-accounts': { items: [{ id: 'account-1' }] }, ...routes }
    });
}

async function pressButton(name) {
    fireEvent.press(await screen.findByRole('button', { name }));
}

it('shows only posts of followed players under Following', async () => {
    await renderFeed([], {
        'GET /posts': ({ query }) => buildPage([buildPost({ id: query.feed, text: `From ${query.feed}` })])
    });
    await screen.findByText('From latest');

    fireEvent.press(screen.getByRole('tab', { name: 'Following' }));

    expect(await screen.findByText('From following')).toBeOnTheScreen();
    expect(screen.queryByText('From latest')).toBeNull();
});

it('keeps posts and disables Like and Post while offline', async () => {
    await renderFeed([buildPost()]);
    await screen.findByText('Pushing for Plat tonight.');

    await setOnline(false);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Like, 18 likes' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

it.each([
    ['an empty feed', []],
    ['a feed with posts', [buildPost()]]
])('prompts to link an account in %s', async (_, posts) => {
    const { onNavigate } = await renderFeed(posts, { 'GET /game-accounts': { items: [] } });

    await pressButton(/^Link game account/);

    expect(onNavigate).toHaveBeenCalledWith('LinkAccount', undefined);
});

it('loads the feed again after a failure', async () => {
    const { server } = await renderFeed([], { 'GET /posts': buildErrorResponse(429, 'rate_limited') });
    await screen.findByText('Couldn’t load this');
    server.routes['GET /posts'] = buildPage([buildPost()]);

    await pressButton('Try again');

    expect(await screen.findByText('Pushing for Plat tonight.')).toBeOnTheScreen();
});

it('opens Report from the menu of another player’s post', async () => {
    const { onNavigate } = await renderFeed([buildPost()]);

    await pressButton('Post options');
    await pressButton('Report post');

    expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'post', targetId: 'post-1' });
});

it('opens the direct chat from another player’s LFG post', async () => {
    const lfg = { rank_tier: 13, country: 'DE', looking_for: 'duo', agents: ['Sova'], mode: 'competitive' };
    const { server, onNavigate } = await renderFeed([buildPost({ lfg })], { 'POST /direct-chats': { id: 'chat-1' } });

    await pressButton('Invite kitsu_peek');

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Chat', { conversationId: 'chat-1' }));
    expect(server.getRequests('POST /direct-chats')[0].body).toEqual({ user_id: 'user-2' });
});

it('removes an own post after confirmation', async () => {
    await renderFeed([OWN_POST], { 'DELETE /posts/{post_id}': null });

    await pressButton('Post options');
    await pressButton('Delete post');
    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('My own post')).toBeNull());
});

it('keeps a post whose deletion fails, and says why', async () => {
    await renderFeed([OWN_POST], { 'DELETE /posts/{post_id}': buildErrorResponse(429, 'rate_limited') });

    await pressButton('Post options');
    await pressButton('Delete post');
    await pressButton('Delete');

    expect(await screen.findByText(/doing that too often/)).toBeOnTheScreen();
    expect(screen.getByText('My own post', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('tells the author why a post is hidden', async () => {
    await renderFeed([{ ...OWN_POST, hidden_reason: 'under_review' }]);

    expect(await screen.findByText(/Several players reported it/)).toBeOnTheScreen();
});

it('updates the card’s count after a comment is sent from the sheet', async () => {
    const comments = [];
    await renderFeed([buildPost()], {
        'GET /posts/{post_id}': () => buildPost({ comment_count: comments.length }),
        'GET /posts/{post_id}/comments': buildPage([]),
        'POST /posts/{post_id}/comments': ({ body }) => {
            comments.push(buildComment({ text: body.text }));
            return comments[0];
        }
    });
    await pressButton('0 comments');

    fireEvent.changeText(await screen.findByLabelText('Your comment'), 'Count me in');
    await pressButton('Send comment');

    expect(await screen.findByText('Count me in')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
});

it('corrects the card’s counts when its comments open', async () => {
    await renderFeed([buildPost()], {
        'GET /posts/{post_id}': buildPost({ like_count: 30, comment_count: 1 }),
        'GET /posts/{post_id}/comments': buildPage([buildComment()])
    });

    await pressButton('0 comments');

    expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Like, 30 likes' })).toBeOnTheScreen();
});

it('opens a post that has only a photo', async () => {
    const { onNavigate } = await renderFeed([buildPost({ text: '', media: [buildMedia()] })]);

    fireEvent.press(await screen.findByTestId('post-card'));

    expect(onNavigate).toHaveBeenCalledWith('PostDetail', { postId: 'post-1' });
});

describe('with an outdated second page', () => {
    async function renderScrolledFeed() {
        const rendered = await renderFeed([buildPost()]);
        await screen.findByText('Pushing for Plat tonight.');
        const pages = [buildPage([buildPost()]), buildPage([buildPost({ id: 'post-2', text: 'Second page' })])];
        const data = { pages, pageParams: [null, 'cursor-1'] };
        await act(async () => rendered.queryClient.setQueryData(buildFeedKey('latest'), data, { updatedAt: 1 }));
        await screen.findByText('Second page');
        return rendered;
    }

    it('does not reload the posts when the connection returns', async () => {
        const { server } = await renderScrolledFeed();

        await setOnline(false);
        await setOnline(true);

        expect(server.getRequests('GET /posts')).toHaveLength(1);
    });

    it('keeps only the first page after a switch to Following', async () => {
        const { queryClient } = await renderScrolledFeed();

        fireEvent.press(screen.getByRole('tab', { name: 'Following' }));
        await screen.findByText('Pushing for Plat tonight.');

        expect(queryClient.getQueryData(buildFeedKey('latest')).pageParams).toEqual([null]);
    });
});
