import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { Button, FieldError } from 'UI/Components';
import { styles } from './styles';

/** @param {{ comments: ReturnType<typeof import('Queries/comments').useComments> }} props */
export function EarlierCommentsButton({ comments: { query, listProps } }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    return (
        <View style={styles.earlierComments}>
            <Button
                isCompact
                variant='tonal'
                label={t('comments.showEarlier')}
                disabled={!isOnline}
                isLoading={query.isFetchingNextPage}
                onPress={() => listProps.onLoadMore()}
            />
            <FieldError message={query.isFetchNextPageError && t('controls.loadMoreFailed')} />
        </View>
    );
}
