import { t } from 'i18next';

import { getErrorMessage } from './errors';
import { getLanguageName } from './languages';
import { formatTier, isRanked } from './ranks';

/** @typedef {import('Api/schema').components['schemas']['RoomRead']} Room */

/** Formats "Voice · Strats · EU · English". */
export function formatRoomSummary({ type, topic, region, language }) {
    return [t(`rooms.types.${type}`), t(`rooms.topics.${topic}`), region, getLanguageName(language)].join(' · ');
}

/**
 * @param {Room} room
 * @param {number} viewerTier
 * @returns {string | null} Why the viewer cannot join, or null if nothing prevents it.
 */
export function explainJoinRefusal(room, viewerTier) {
    const rank = formatTier(viewerTier);
    switch (room.join_refusal) {
        case null:
            return null;
        case 'room_rank_too_low':
            return t(isRanked(viewerTier) ? 'rooms.rankTooLow' : 'rooms.rankMissing', {
                limit: formatTier(room.min_tier),
                rank
            });
        case 'room_rank_too_high':
            return t(isRanked(room.max_tier) ? 'rooms.rankTooHigh' : 'rooms.unrankedOnly', {
                limit: formatTier(room.max_tier),
                rank
            });
        default:
            return getErrorMessage({ code: room.join_refusal });
    }
}
