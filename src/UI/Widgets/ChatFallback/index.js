import { useNavigation } from '@react-navigation/native';
import { ChatRoundLineIcon } from '@solar-icons/react-native/bold/chat-round-line';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from 'UI/Components';

import { QueryFallback } from '../QueryFallback';

/**
 * The whole screen of a chat that is loading, failed to load or no longer exists for the user.
 *
 * @param {{ query: import('@tanstack/react-query').UseQueryResult }} props The query of `useChat`.
 */
export function ChatFallback({ query }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <Screen hasBottomInset>
            <ScreenHeader />
            {query.error?.status === 404 ? (
                <EmptyState
                    icon={ChatRoundLineIcon}
                    title={t('chats.unavailable.title')}
                    message={t('chats.unavailable.message')}
                    actionLabel={t('chats.unavailable.action')}
                    actionVariant='outline'
                    onAction={() => navigation.popTo('Chats')}
                />
            ) : (
                <QueryFallback query={query} />
            )}
        </Screen>
    );
}
