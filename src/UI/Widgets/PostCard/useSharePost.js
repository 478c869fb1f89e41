import { useTranslation } from 'react-i18next';

import { useServices } from 'Services';
import { useErrorToast } from '../ErrorToast';

/** Returns a function that opens the system share sheet with a post's text and link. */
export function useSharePost() {
    const { t } = useTranslation();
    const { sharing } = useServices();
    const showError = useErrorToast();

    return (post) => {
        const attribution = t('posts.shareAttribution', { handle: post.author.handle });
        const lines = [post.text, attribution, `offangle://posts/${post.id}`];
        sharing.shareText(lines.filter(Boolean).join('\n')).catch(showError);
    };
}
