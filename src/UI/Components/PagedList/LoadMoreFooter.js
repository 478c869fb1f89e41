import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from 'Assets/theme';
import { Text } from 'UI/Primitives';
import { Button } from '../Button';
import { styles } from './styles';

export function LoadMoreFooter({ isLoading, hasFailed, onRetry }) {
    const { t } = useTranslation();

    if (isLoading) {
        return <ActivityIndicator aria-label={t('controls.loadingMore')} color={colors.link} style={styles.footer} />;
    }
    if (!hasFailed) {
        return null;
    }
    return (
        <View style={styles.footer}>
            <Text variant='small' color='textSecondary'>
                {t('controls.loadMoreFailed')}
            </Text>
            <Button variant='text' isCompact label={t('controls.tryAgain')} onPress={() => onRetry()} />
        </View>
    );
}
