import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from 'Services';
import { ErrorState, ScreenHeader } from 'UI/Components';

import { styles } from './styles';

export function VideoPage({ video }) {
    const { t } = useTranslation();
    const { config, VideoPlayer } = useServices();
    const isFocused = useIsFocused();
    const [hasFailed, setHasFailed] = useState(false);

    return (
        <>
            <ScreenHeader backButton='close' />
            {hasFailed ? (
                <ErrorState
                    title={t('media.videoFailed')}
                    message={t('media.failedMessage')}
                    onRetry={() => setHasFailed(false)}
                />
            ) : (
                <VideoPlayer
                    uri={config.apiUrl + video.url}
                    posterUri={config.apiUrl + video.thumbnail_url}
                    isPaused={!isFocused}
                    accessibilityLabel={t('media.video')}
                    style={styles.stage}
                    onError={() => setHasFailed(true)}
                />
            )}
        </>
    );
}
