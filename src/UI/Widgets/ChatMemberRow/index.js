import { ListRow } from 'UI/Components';
import { formatRegion } from 'Utils/game';
import { isRecentlyActive } from 'Utils/presence';
import { formatTier } from 'Utils/ranks';

import { Avatar } from '../Avatar';

/**
 * A player's avatar, handle, rank and region on one row. Other props go to ListRow.
 *
 * @param {{ player: import('Api/schema').components['schemas']['UserProfile'] }} props
 */
export function ChatMemberRow({ player, ...rowProps }) {
    return (
        <ListRow
            leading={<Avatar user={player} isOnline={isRecentlyActive(player.last_active_at)} />}
            title={player.handle}
            subtitle={`${formatTier(player.rank_tier)} · ${formatRegion(player.region)}`}
            {...rowProps}
        />
    );
}
