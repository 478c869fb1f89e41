import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_GROUP_INTERVAL_MINUTES = 5;

function isSameGroup(newer, older) {
    return (
        Boolean(newer && older) &&
        newer.sender.id === older.sender.id &&
        newer.status !== 'failed' &&
        older.status !== 'failed' &&
        isSameDay(newer.created_at, older.created_at) &&
        differenceInMinutes(newer.created_at, older.created_at) < MAX_GROUP_INTERVAL_MINUTES
    );
}

/**
 * Marks where days and runs of one sender's messages start and end.
 *
 * @param {object[]} messages Newest first. Outbox entries have a `status` and a `sender`.
 */
export function buildRows(messages) {
    return messages.map((message, index) => {
        const newer = messages[index - 1];
        const older = messages[index + 1];
        return {
            message,
            isFirstOfDay: !older || !isSameDay(message.created_at, older.created_at),
            isFirstOfGroup: !isSameGroup(message, older),
            isLastOfGroup: !isSameGroup(newer, message)
        };
    });
}
