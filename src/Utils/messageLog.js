/**
 * The loaded part of a conversation. Pages and live events can arrive in any order and more than once.
 *
 * @typedef {import('Api/schema').components['schemas']['MessageRead']} Message
 * @typedef {import('Api/schema').components['schemas']['MessagePage']} MessagePage
 * @typedef {object} MessageLog
 * @property {Message[]} messages Newest first.
 * @property {number} syncedSequence No message is missing between the oldest loaded one and this sequence number.
 * @property {string | null} olderCursor
 */

const EMPTY_LOG = { messages: [], syncedSequence: 0, olderCursor: null };

function buildLog({ messages, syncedSequence, olderCursor }) {
    const messagesBySequence = new Map(messages.map((message) => [message.sequence, message]));
    let lastSequence = syncedSequence;
    while (messagesBySequence.has(lastSequence + 1)) {
        lastSequence += 1;
    }
    return {
        messages: [...messagesBySequence.values()].sort((first, second) => second.sequence - first.sequence),
        syncedSequence: lastSequence,
        olderCursor
    };
}

export function addMessage(log, message) {
    return log && buildLog({ ...log, messages: [...log.messages, message] });
}

export function removeMessage(log, messageId) {
    return log && { ...log, messages: log.messages.filter((message) => message.id !== messageId) };
}

/**
 * Replaces the messages after `afterSequence` with the server's newest page. If that page does not reach back to
 * `afterSequence`, the older messages are dropped and load again by cursor, so that the log never has a gap.
 *
 * @param {MessageLog | undefined} log
 * @param {MessagePage} page
 * @param {number} afterSequence
 */
export function mergeNewestPage(log = EMPTY_LOG, page, afterSequence) {
    const isContiguous = afterSequence > 0 && page.next_cursor === null;
    const retainedMessages = log.messages.filter(
        ({ sequence }) => sequence > page.last_sequence || (isContiguous && sequence <= afterSequence)
    );
    return buildLog({
        messages: [...retainedMessages, ...page.items],
        syncedSequence: Math.max(log.syncedSequence, page.last_sequence),
        olderCursor: isContiguous ? log.olderCursor : page.next_cursor
    });
}

/**
 * Replaces the newest messages with a page that was fetched without `after_sequence`, which drops those that the server
 * has removed. Older messages stay if no gap separates them from the page.
 *
 * @param {MessageLog} log
 * @param {MessagePage} page
 */
export function mergeReloadedPage(log, page) {
    const afterSequence = page.next_cursor === null ? 0 : page.items.at(-1).sequence - 1;
    const isContiguous =
        afterSequence <= log.syncedSequence && log.messages.some(({ sequence }) => sequence <= afterSequence);
    return isContiguous
        ? mergeNewestPage(log, { ...page, next_cursor: null }, afterSequence)
        : mergeNewestPage(log, page, 0);
}

/** Appends the page that was fetched with `cursor`, unless the log has been replaced since. */
export function mergeOlderPage(log, page, cursor) {
    return log?.olderCursor === cursor
        ? buildLog({ ...log, messages: [...log.messages, ...page.items], olderCursor: page.next_cursor })
        : log;
}
