import { buildMessage, buildMessagePage } from 'Test/chatBuilders';

import { addMessage, mergeNewestPage, mergeOlderPage, mergeReloadedPage } from '../messageLog';

function buildPage(sequences, overrides) {
    return buildMessagePage(
        sequences.map((sequence) => buildMessage(sequence)),
        overrides
    );
}

function createLog(sequences, overrides) {
    return mergeNewestPage(undefined, buildPage(sequences, overrides), 0);
}

function listSequences(log) {
    return log.messages.map((message) => message.sequence);
}

it('orders messages that arrive out of order or twice', () => {
    const log = [3, 2, 3].map((sequence) => buildMessage(sequence)).reduce(addMessage, createLog([1]));

    expect([listSequences(log), log.syncedSequence]).toEqual([[3, 2, 1], 3]);
});

it('is not synced past a gap', () => {
    expect(addMessage(createLog([1]), buildMessage(3)).syncedSequence).toBe(1);
});

it('is synced past messages that the server withholds', () => {
    expect(mergeNewestPage(createLog([1]), buildPage([], { last_sequence: 4 }), 1).syncedSequence).toBe(4);
});

it('keeps a live message that is newer than the fetched page', () => {
    const log = addMessage(createLog([1]), buildMessage(3));

    expect(listSequences(mergeNewestPage(log, buildPage([2, 1]), 0))).toEqual([3, 2, 1]);
});

it('drops messages that a reload no longer returns', () => {
    expect(listSequences(mergeNewestPage(createLog([3, 2, 1]), buildPage([3, 1]), 0))).toEqual([3, 1]);
});

it('restarts from the newest page when the gap is longer than a page', () => {
    const log = mergeNewestPage(createLog([2, 1]), buildPage([90, 89], { next_cursor: 'before-89' }), 2);

    expect([listSequences(log), log.olderCursor]).toEqual([[90, 89], 'before-89']);
});

it('ignores an older page that was requested before the log restarted', () => {
    const log = createLog([90, 89], { next_cursor: 'before-89' });

    expect(listSequences(mergeOlderPage(log, buildPage([2, 1]), 'before-3'))).toEqual([90, 89]);
});

it.each([
    ['keeps older messages and drops a removed one', [7, 6, 4], 'before-4', [[7, 6, 4, 3], 'before-3']],
    ['drops older messages beyond a gap', [90, 89], 'before-89', [[90, 89], 'before-89']],
    ['takes the cursor of a page that reaches further back', [6, 2], 'before-2', [[6, 2], 'before-2']],
    ['replaces the log with a page that holds the whole history', [6], null, [[6], null]]
])('a reload %s', (_behavior, sequences, cursor, expected) => {
    const log = mergeReloadedPage(
        createLog([6, 5, 4, 3], { next_cursor: 'before-3' }),
        buildPage(sequences, { next_cursor: cursor })
    );

    expect([listSequences(log), log.olderCursor]).toEqual(expected);
});
