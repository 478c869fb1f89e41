import { useNavigation } from '@react-navigation/native';
import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { spacing } from 'Assets/theme';
import { usePost } from 'Queries/posts';
import { EmptyState, Screen, ScreenHeader, SectionTitle, useBottomInset } from 'UI/Components';
import {
    CommentInput,
    CommentList,
    OfflineBanner,
    PostCard,
    PostSkeletons,
    QueryFallback,
    usePostMenu
} from 'UI/Widgets';
import { styles } from './styles';

function PostThread({ post, onRefresh }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const bottomInset = useBottomInset();
    const { openMenu, menu } = usePostMenu(() => navigation.goBack());
    const inputRef = useRef(null);
    const focusInput = useCallback(() => inputRef.current?.focus(), []);

    return (
        // The keyboard covers the home indicator, so the bar's inset slides under it.
        <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={-bottomInset} style={styles.thread}>
            <CommentList
                postId={post.id}
                onRefreshPost={onRefresh}
                contentContainerStyle={styles.list}
                header={
                    <>
                        <PostCard post={post} onOpenComments={focusInput} onOpenMenu={openMenu} />
                        <SectionTitle title={t('comments.title')} style={styles.sectionTitle} />
                    </>
                }
            />
            <View style={[styles.inputBar, { paddingBottom: bottomInset + spacing.md }]}>
                <CommentInput post={post} inputRef={inputRef} />
            </View>
            {menu}
        </KeyboardAvoidingView>
    );
}

export function PostDetailScreen({ route, navigation }) {
    const { t } = useTranslation();
    const query = usePost(route.params.postId);
    // 422 is the answer to a malformed id in a link.
    const isUnavailable = [404, 422].includes(query.error?.status);

    function renderContent() {
        if (isUnavailable) {
            return (
                <EmptyState
                    icon={EyeClosedIcon}
                    title={t('postDetail.unavailableTitle')}
                    message={t('postDetail.unavailableMessage')}
                    actionLabel={t('postDetail.unavailableAction')}
                    actionVariant='outline'
                    onAction={() => navigation.goBack()}
                />
            );
        }
        if (!query.data) {
            return (
                <View style={styles.fallback}>
                    <QueryFallback query={query} skeleton={<PostSkeletons count={1} />} />
                </View>
            );
        }
        return <PostThread key={query.data.id} post={query.data} onRefresh={query.refetch} />;
    }

    return (
        <Screen>
            <ScreenHeader title={t('postDetail.title')} />
            <OfflineBanner message={t('postDetail.offline')} />
            {renderContent()}
        </Screen>
    );
}
