import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ComposerScreen } from 'UI/Screens/Composer';

import { buildProfile } from './builders';
import { buildMedia, startFakeUploads } from './fakeUploads';
import { renderScreen } from './renderScreen';

// Saving the draft notifies React Query's observers from a timer by default, which fires outside `act`.
notifyManager.setScheduler(queueMicrotask);

/** Answers `POST /posts` with the post that the body describes. */
export function echoPost({ body }) {
    const media = body.media_keys.map((key) => buildMedia({ key }));
    return { id: 'post-1', author: buildProfile(), text: body.text, lfg: body.lfg, match: body.match, media };
}

/** Takes the options of `renderScreen`. Rendering again after `screen.unmount()` is a restart of the app. */
export async function renderComposer({ routes, ...options } = {}) {
    const uploads = startFakeUploads();
    const rendered = await renderScreen(ComposerScreen, { routes: { 'POST /posts': echoPost, ...routes }, ...options });
    await screen.findByLabelText('Post text');
    return {
        ...rendered,
        uploads,
        listPostBodies: () => rendered.server.getRequests('POST /posts').map(({ body }) => body)
    };
}

export function getButton(name) {
    return screen.getByRole('button', { name });
}

export function pressControl(name, role = 'button') {
    return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

export function typePostText(text) {
    return act(async () => fireEvent.changeText(screen.getByLabelText('Post text'), text));
}
