import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { GamepadIcon } from '@solar-icons/react-native/bold/gamepad';
import { PenNewSquareIcon } from '@solar-icons/react-native/outline/pen-new-square';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { useGameAccounts } from 'Queries/gameAccounts';
import { useFeed, useLastPublishedPostId } from 'Queries/posts';
import { Button, ListRow, Screen, SegmentedControl } from 'UI/Components';
import { Card } from 'UI/Primitives';
import { Ad, HomeHeader, OfflineBanner, PostList } from 'UI/Widgets';
import { EmptyFeed } from './EmptyFeed';
import { styles } from './styles';

const FEEDS = ['latest', 'following'];
const FIRST_AD_POST_INDEX = 1;
const POSTS_PER_AD = 6;

function renderAd(postIndex) {
    return postIndex % POSTS_PER_AD === FIRST_AD_POST_INDEX ? <Ad placement='feed' style={styles.ad} /> : null;
}

export function FeedScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const [feed, setFeed] = useState('latest');
    const posts = useFeed(feed);
    const needsAccount = useGameAccounts().data?.items.length === 0;
    const listRef = useRef(null);
    useScrollToTop(listRef);

    const publishedPostId = useLastPublishedPostId();
    useEffect(() => {
        if (publishedPostId) {
            setFeed('latest');
            listRef.current.scrollToTop();
        }
    }, [publishedPostId]);

    return (
        <Screen>
            <HomeHeader title={t('feed.title')} subtitle={t('feed.subtitle')} />
            <OfflineBanner savedAt={posts.query.dataUpdatedAt || undefined} message={t('feed.offline')} />
            <View style={styles.toolbar}>
                <SegmentedControl
                    label={t('feed.filterLabel')}
                    options={FEEDS.map((value) => ({ value, label: t(`feed.${value}.label`) }))}
                    value={feed}
                    onChange={setFeed}
                    style={styles.filter}
                />
                <Button
                    isCompact
                    variant='outline'
                    icon={PenNewSquareIcon}
                    label={t('feed.post')}
                    disabled={!isOnline}
                    onPress={() => navigation.navigate('Composer')}
                />
            </View>
            <PostList
                key={feed}
                ref={listRef}
                posts={posts}
                renderAfterPost={renderAd}
                header={
                    needsAccount && posts.items.length > 0 ? (
                        <Card padding={0} style={styles.linkPrompt}>
                            <ListRow
                                icon={GamepadIcon}
                                iconColor='cyan'
                                title={t('gameAccounts.link')}
                                subtitle={t('feed.linkPrompt')}
                                onPress={() => navigation.navigate('LinkAccount')}
                            />
                        </Card>
                    ) : null
                }
                empty={<EmptyFeed feed={feed} needsAccount={needsAccount} />}
            />
        </Screen>
    );
}
