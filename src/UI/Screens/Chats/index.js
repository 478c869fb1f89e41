import { useNavigation } from '@react-navigation/native';
import { ChatRoundLineIcon } from '@solar-icons/react-native/bold/chat-round-line';
import { PenNewSquareIcon } from '@solar-icons/react-native/outline/pen-new-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChats } from 'Queries/chats';
import { EmptyState, IconButton, PagedList, Screen, ScreenHeader, SegmentedControl } from 'UI/Components';
import { OfflineBanner, QueryFallback } from 'UI/Widgets';

import { ChatRow } from './ChatRow';
import { ChatsSkeleton } from './ChatsSkeleton';
import { styles } from './styles';

const FILTERS = ['all', 'direct', 'group'];

export function ChatsScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [filter, setFilter] = useState('all');
    const { query, items, listProps } = useChats(filter === 'all' ? null : filter);

    return (
        <Screen>
            <ScreenHeader
                title={t('chats.title')}
                trailing={
                    <IconButton
                        variant='tonal'
                        icon={PenNewSquareIcon}
                        iconSize={22}
                        label={t('chats.newChat')}
                        onPress={() => navigation.navigate('NewChat')}
                    />
                }
            />
            <OfflineBanner />
            <SegmentedControl
                label={t('chats.filterLabel')}
                options={FILTERS.map((value) => ({ value, label: t(`chats.filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
                style={styles.filters}
            />
            <PagedList
                {...listProps}
                key={filter}
                gap={0}
                renderItem={({ item, index }) => (
                    <ChatRow chat={item} isFirst={index === 0} isLast={index === items.length - 1} />
                )}
                empty={
                    <QueryFallback query={query} skeleton={<ChatsSkeleton />}>
                        <EmptyState
                            icon={ChatRoundLineIcon}
                            title={t(`chats.empty.${filter}.title`)}
                            message={t(`chats.empty.${filter}.message`)}
                            actionLabel={t(`chats.empty.${filter}.action`)}
                            onAction={() => navigation.navigate('NewChat', { isGroup: filter === 'group' })}
                        />
                    </QueryFallback>
                }
            />
        </Screen>
    );
}
