/** @param {import('Api/schema').components['schemas']['ChatRead']} chat */
export function getChatTitle(chat) {
    return chat.kind === 'direct' ? chat.other_members[0].handle : chat.name;
}

/** @param {import('Api/schema').components['schemas']['ChatRead']} chat */
export function countChatMembers(chat) {
    return chat.other_members.length + 1;
}
