import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from 'Test/builders';
import { buildNotification } from 'Test/notificationBuilders';
import { renderScreen } from 'Test/renderScreen';

import { NotificationsScreen } from '..';

const READ_MARK_ROUTE = 'PUT /notifications/read-mark';

function renderInbox(notifications) {
    return renderScreen(NotificationsScreen, {
        routes: { 'GET /notifications': buildPage(notifications), [READ_MARK_ROUTE]: null }
    });
}

beforeEach(() => focusManager.setFocused(true));

it.each([
    [{ type: 'comment', excerpt: 'Clean!' }, 'mossheal commented on your post, Clean!, Just now'],
    [{ type: 'follow', excerpt: '' }, 'mossheal followed you, Just now'],
    [{ type: 'chat_invitation', excerpt: '' }, 'mossheal invited you to chat, Just now'],
    [{ type: 'chat_invitation', excerpt: 'Five-stack' }, 'mossheal added you to a group, Five-stack, Just now'],
    [
        { type: 'wishlist_item', actor: null, excerpt: 'Ember Rifle' },
        'Ember Rifle from your wishlist is in your store, Just now'
    ]
])('describes %j', async (fields, name) => {
    await renderInbox([buildNotification({ ...fields, is_read: true })]);

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('marks the inbox as read through its newest notification', async () => {
    const { server } = await renderInbox([buildNotification({ id: 'newest' }), buildNotification({ id: 'older' })]);

    await waitFor(() => expect(server.getRequests(READ_MARK_ROUTE)).toHaveLength(1));

    expect(server.getRequests(READ_MARK_ROUTE)[0].body).toEqual({ notification_id: 'newest' });
});

it('keeps highlighting a notification that became read during the visit', async () => {
    const { server, queryClient } = await renderInbox([buildNotification()]);
    await screen.findByRole('button', { name: /New$/ });

    server.routes['GET /notifications'] = buildPage([buildNotification({ is_read: true, excerpt: 'Reloaded' })]);
    await act(() => queryClient.invalidateQueries({ queryKey: ['notifications'] }));

    expect(await screen.findByRole('button', { name: /Reloaded, Just now, New$/ })).toBeOnTheScreen();
});

it('leaves a notification unread while the app is in the background', async () => {
    const { server, queryClient } = await renderInbox([]);
    await screen.findByText('Nothing new yet');
    await act(async () => focusManager.setFocused(false));

    server.routes['GET /notifications'] = buildPage([buildNotification()]);
    await act(() => queryClient.invalidateQueries({ queryKey: ['notifications'] }));
    await screen.findByRole('button', { name: /New$/ });

    expect(server.getRequests(READ_MARK_ROUTE)).toEqual([]);
});
