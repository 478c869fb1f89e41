import { HeartIcon } from '@solar-icons/react-native/bold/heart';
import { AddIcon } from '@solar-icons/react-native/outline/add';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from 'Assets/theme';
import { useSelectedAccount } from 'Queries/gameAccounts';
import { useWishlist } from 'Queries/wishlist';
import { Button, EmptyState, PagedList, Screen, ScreenHeader, StatusBanner } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { ItemCard, OfflineBanner, QueryFallback } from 'UI/Widgets';
import { styles } from './styles';

const getEntryKey = (entry) => entry.item.id;
const renderEntry = ({ item: entry }) => <ItemCard entry={entry} />;
const isOfferedNow = (entry) => Boolean(entry.appearance?.is_offered_now);

export function WishlistScreen({ navigation }) {
    const { t } = useTranslation();
    const query = useWishlist();
    const entries = useMemo(() => {
        const items = query.data?.items ?? [];
        return [...items.filter(isOfferedNow), ...items.filter((entry) => !isOfferedNow(entry))];
    }, [query.data]);
    const hasEntries = entries.length > 0;
    const openCatalog = () => navigation.navigate('Catalog');

    return (
        <Screen>
            <ScreenHeader
                title={t('wishlist.title')}
                subtitle={
                    hasEntries ? t('wishlist.count', { count: entries.length, limit: query.data.item_limit }) : null
                }
                trailing={
                    hasEntries ? (
                        <Button
                            variant='text'
                            isCompact
                            icon={AddIcon}
                            label={t('wishlist.add')}
                            onPress={openCatalog}
                        />
                    ) : null
                }
            />
            <OfflineBanner />
            <PagedList
                data={entries}
                keyExtractor={getEntryKey}
                renderItem={renderEntry}
                gap={spacing.rowGap}
                header={hasEntries ? <Explanation onLinkAccount={() => navigation.navigate('LinkAccount')} /> : null}
                empty={
                    <QueryFallback query={query}>
                        <EmptyState
                            icon={HeartIcon}
                            iconColor='pink'
                            title={t('wishlist.emptyTitle')}
                            message={t('wishlist.emptyMessage')}
                            actionLabel={t('wishlist.browse')}
                            onAction={openCatalog}
                        />
                    </QueryFallback>
                }
            />
        </Screen>
    );
}

function Explanation({ onLinkAccount }) {
    const { t } = useTranslation();
    const { account } = useSelectedAccount();

    return (
        <View style={styles.explanation}>
            {account ? (
                <Text variant='small' color='textSecondary'>
                    {t('wishlist.explanation')}
                </Text>
            ) : (
                <StatusBanner
                    title={t('wishlist.noAccountTitle')}
                    message={t('wishlist.noAccountMessage')}
                    actionLabel={t('wishlist.link')}
                    onAction={onLinkAccount}
                />
            )}
        </View>
    );
}
