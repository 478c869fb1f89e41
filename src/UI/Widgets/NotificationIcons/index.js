import { ChatRoundDotsIcon } from '@solar-icons/react-native/bold/chat-round-dots';
import { ChatRoundLineIcon } from '@solar-icons/react-native/bold/chat-round-line';
import { HeartIcon } from '@solar-icons/react-native/bold/heart';
import { ShopIcon } from '@solar-icons/react-native/bold/shop';
import { UserPlusIcon } from '@solar-icons/react-native/bold/user-plus';
import { UsersGroupRoundedIcon } from '@solar-icons/react-native/bold/users-group-rounded';

/** The glyph and color of each notification type. */
export const NOTIFICATION_ICONS = {
    like: { icon: HeartIcon, color: 'pink' },
    comment: { icon: ChatRoundDotsIcon, color: 'cyan' },
    follow: { icon: UserPlusIcon, color: 'link' },
    chat_invitation: { icon: UsersGroupRoundedIcon, color: 'success' },
    message: { icon: ChatRoundLineIcon, color: 'cyan' },
    wishlist_item: { icon: ShopIcon, color: 'warning' }
};
