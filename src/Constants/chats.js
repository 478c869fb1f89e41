export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_GROUP_SIZE = 10;
