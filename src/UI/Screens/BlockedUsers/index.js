import { UserBlockIcon } from '@solar-icons/react-native/bold/user-block';
import { useTranslation } from 'react-i18next';

import { spacing } from 'Assets/theme';
import { useBlocks } from 'Queries/blocks';
import { Button, EmptyState, ListGroup, ListRow, PagedList, Screen, ScreenHeader } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { Avatar, OfflineBanner, QueryFallback, useBlocking } from 'UI/Widgets';
import { formatDate } from 'Utils/time';
import { styles } from './styles';

export function BlockedUsersScreen() {
    const { t } = useTranslation();
    const { query, items, listProps } = useBlocks();
    const { buildBlockAction } = useBlocking();

    function renderBlock({ item: { user, created_at: createdAt } }) {
        const { label, disabled, onPress } = buildBlockAction(user, true);
        return (
            <ListGroup>
                <ListRow
                    leading={<Avatar user={user} />}
                    title={user.handle}
                    subtitle={t('blocking.since', { date: formatDate(createdAt) })}
                    trailing={
                        <Button
                            isCompact
                            variant='tonal'
                            label={t('blocking.unblock')}
                            aria-label={label}
                            disabled={disabled}
                            onPress={onPress}
                        />
                    }
                />
            </ListGroup>
        );
    }

    return (
        <Screen>
            <ScreenHeader title={t('blocking.title')} />
            <OfflineBanner />
            <PagedList
                {...listProps}
                gap={spacing.rowGap}
                keyExtractor={(block) => block.user.id}
                renderItem={renderBlock}
                header={
                    items.length > 0 ? (
                        <Text variant='small' color='textSecondary' style={styles.intro}>
                            {t('blocking.intro')}
                        </Text>
                    ) : null
                }
                empty={
                    <QueryFallback query={query}>
                        <EmptyState
                            icon={UserBlockIcon}
                            title={t('blocking.emptyTitle')}
                            message={t('blocking.emptyMessage')}
                        />
                    </QueryFallback>
                }
            />
        </Screen>
    );
}
