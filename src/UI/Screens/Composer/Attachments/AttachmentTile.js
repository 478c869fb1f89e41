import { DangerTriangleIcon } from '@solar-icons/react-native/bold/danger-triangle';
import { CloseIcon } from '@solar-icons/react-native/outline/close';
import { RestartIcon } from '@solar-icons/react-native/outline/restart';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, radii } from 'Assets/theme';
import { useIsOnline } from 'Queries/connectivity';
import { useServices } from 'Services';
import { IconButton } from 'UI/Components';
import { Gradient, Icon, Text, Touchable } from 'UI/Primitives';
import { MediaGrid } from 'UI/Widgets';
import { formatPercent } from 'Utils/numbers';

import { styles } from './styles';
import { useAttachmentUpload } from './useAttachmentUpload';

function UploadProgress({ name, progress }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const percent = Math.round(progress * 100);

    return (
        <View
            accessible
            role='progressbar'
            aria-label={t('composer.attachments.uploading', { name })}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.overlay}
        >
            <Text variant='label' maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {isOnline ? formatPercent(percent, 0) : t('composer.attachments.waiting')}
            </Text>
            <View style={styles.progressTrack}>
                <View style={[styles.progressFill, { width: `${percent}%` }]}>
                    <Gradient gradient='progress' radius={radii.round} />
                </View>
            </View>
        </View>
    );
}

function UploadFailure({ name, isRetryable, onRetry }) {
    const { t } = useTranslation();

    return (
        <View style={[styles.overlay, styles.failedOverlay]}>
            {isRetryable ? (
                <IconButton
                    variant='tonal'
                    icon={RestartIcon}
                    label={t('composer.attachments.retry', { name })}
                    onPress={onRetry}
                />
            ) : (
                <Icon icon={DangerTriangleIcon} size={28} color='error' />
            )}
        </View>
    );
}

export function AttachmentTile({ attachment, name, isAlone, onUpdate, onRetry, onRemove }) {
    const { t } = useTranslation();
    const { config } = useServices();
    const progress = useAttachmentUpload(attachment, onUpdate);
    const { file, media, error } = attachment;
    const isPending = !media && !error;
    // The server's thumbnail outlives the temporary file, and every platform can draw it.
    const imageUri = media ? config.apiUrl + media.thumbnail_url : file.kind === 'image' && file.uri;

    return (
        <View style={isAlone ? styles.fullTile : styles.halfTile}>
            {isAlone && media ? (
                <MediaGrid media={[media]} />
            ) : (
                <View style={styles.picture}>
                    {imageUri ? (
                        <Image
                            accessibilityIgnoresInvertColors
                            source={{ uri: imageUri }}
                            style={StyleSheet.absoluteFill}
                        />
                    ) : null}
                    {isPending ? <UploadProgress name={name} progress={progress} /> : null}
                    {error ? <UploadFailure name={name} isRetryable={error.isRetryable} onRetry={onRetry} /> : null}
                </View>
            )}
            <Touchable
                role='button'
                aria-label={t(isPending ? 'composer.attachments.cancel' : 'composer.attachments.remove', { name })}
                onPress={onRemove}
                style={styles.removeTarget}
            >
                <View style={styles.removeButton}>
                    <Icon icon={CloseIcon} size={16} />
                </View>
            </Touchable>
        </View>
    );
}
