/** "Halcyon#0707". */
export function formatAccountName(account) {
    return `${account.game_name}#${account.tag}`;
}

/** "EU". */
export function formatShard(account) {
    return account.shard.toUpperCase();
}

export function isAccountExpired(account) {
    return account.token_status === 'expired';
}
