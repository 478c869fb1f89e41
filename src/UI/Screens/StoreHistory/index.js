import { HistoryIcon } from '@solar-icons/react-native/bold/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from 'Assets/theme';
import { useSelectedAccount } from 'Queries/gameAccounts';
import { useStoreHistory } from 'Queries/store';
import { EmptyState, ListGroup, PagedList, Screen, ScreenHeader, SectionTitle } from 'UI/Components';
import { ItemRow, OfflineBanner, Price, QueryFallback } from 'UI/Widgets';
import { formatAccountName } from 'Utils/gameAccounts';
import { formatDay } from 'Utils/time';
import { styles } from './styles';

const renderRotation = ({ item: rotation }) => <Rotation rotation={rotation} />;

export function StoreHistoryScreen() {
    const { t } = useTranslation();
    const { account } = useSelectedAccount();

    return (
        <Screen>
            <ScreenHeader title={t('store.history.title')} subtitle={account && formatAccountName(account)} />
            <OfflineBanner />
            {account ? <RotationList accountId={account.id} /> : null}
        </Screen>
    );
}

function RotationList({ accountId }) {
    const { t } = useTranslation();
    const { query, listProps } = useStoreHistory(accountId);

    return (
        <PagedList
            {...listProps}
            renderItem={renderRotation}
            gap={spacing.xl}
            empty={
                <QueryFallback query={query}>
                    <EmptyState
                        icon={HistoryIcon}
                        title={t('store.history.emptyTitle')}
                        message={t('store.history.emptyMessage')}
                    />
                </QueryFallback>
            }
        />
    );
}

function Rotation({ rotation }) {
    const { t } = useTranslation();
    const isNightMarket = rotation.kind === 'night_market';

    return (
        <View style={styles.rotation}>
            <SectionTitle
                title={formatDay(rotation.first_seen_at)}
                trailing={t(isNightMarket ? 'store.nightMarket.title' : 'store.daily')}
            />
            <ListGroup variant={isNightMarket ? 'accent' : 'default'}>
                {rotation.offers.map(({ item, price }, index) => (
                    <ItemRow key={index} item={item} detail={<Price price={price} variant='label' />} />
                ))}
            </ListGroup>
        </View>
    );
}
