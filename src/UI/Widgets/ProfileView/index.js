import { useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUserPosts } from 'Queries/posts';
import { buildProfileKey } from 'Queries/profiles';
import { PERSISTED } from 'Queries/queryClient';
import { PLAYER_STATS_KEY } from 'Queries/stats';
import { Screen, SectionTitle } from 'UI/Components';
import { OfflineBanner } from '../OfflineBanner';
import { PostList } from '../PostList';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileTopBar } from './ProfileTopBar';
import { styles } from './styles';

/** Points of scrolling after which the avatar reaches the top bar. */
const TOP_BAR_SCROLL_OFFSET = 40;

/**
 * A whole profile screen: the banner and identity, `children`, and the player's posts.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['UserProfile']} props.user
 * @param {import('Api/schema').components['schemas']['PlayerProfileRead']} [props.counts] Undefined while loading.
 * @param {boolean} [props.isPersisted] Keeps the posts for offline use.
 * @param {import('react').ReactNode} [props.barLeading] Buttons over the banner, which stay while the page scrolls.
 * @param {import('react').ReactNode} [props.barTrailing]
 * @param {import('react').ReactNode} [props.nameAction] A button beside the handle.
 * @param {import('react').ReactElement} props.emptyPosts
 * @param {import('react').ReactNode} props.children
 */
export function ProfileView({ user, counts, isPersisted, barLeading, barTrailing, nameAction, emptyPosts, children }) {
    const { t } = useTranslation();
    const queryClient = useQueryClient();
    const { top } = useSafeAreaInsets();
    const posts = useUserPosts(user.id, { meta: isPersisted ? PERSISTED : undefined });
    const [isScrolled, setIsScrolled] = useState(false);
    const listRef = useRef(null);
    useScrollToTop(listRef);

    function refreshProfile() {
        queryClient.invalidateQueries({ queryKey: buildProfileKey(user.id) });
        queryClient.invalidateQueries({ queryKey: PLAYER_STATS_KEY });
        return posts.listProps.onRefresh();
    }

    return (
        <Screen hasTopInset={false}>
            <ProfileTopBar title={user.handle} isOpaque={isScrolled} leading={barLeading} trailing={barTrailing} />
            <PostList
                isCompact
                ref={listRef}
                posts={posts}
                empty={emptyPosts}
                onRefresh={refreshProfile}
                onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > TOP_BAR_SCROLL_OFFSET)}
                header={
                    <View style={styles.header}>
                        <ProfileIdentity user={user} counts={counts} topInset={top} action={nameAction} />
                        <OfflineBanner style={styles.offlineBanner} />
                        {children}
                        <SectionTitle
                            title={t('profile.posts')}
                            trailing={counts?.post_count ? t('profile.postCount', { count: counts.post_count }) : null}
                            style={styles.sectionTitle}
                        />
                    </View>
                }
            />
        </Screen>
    );
}
