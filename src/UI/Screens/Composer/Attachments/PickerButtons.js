import { useNavigation } from '@react-navigation/native';
import { GalleryAddIcon } from '@solar-icons/react-native/outline/gallery-add';
import { VideocameraIcon } from '@solar-icons/react-native/outline/videocamera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FONT_SCALE, radii, spacing } from 'Assets/theme';
import { MAX_IMAGE_COUNT } from 'Constants/media';
import { useCurrentUser } from 'Queries/currentUser';
import { Badge, ConfirmSheet } from 'UI/Components';
import { Card, Icon, Text } from 'UI/Primitives';

import { hasVideo } from '../draft';
import { styles } from './styles';

function PickerButton({ icon, text, label, badge, disabled, onPress }) {
    return (
        <View style={disabled && styles.disabledPicker}>
            <Card
                aria-label={label}
                padding={spacing.md}
                radius={radii.row}
                disabled={disabled}
                onPress={onPress}
                style={styles.picker}
            >
                <Icon icon={icon} color='link' />
                <Text variant='caption' maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                    {text}
                </Text>
            </Card>
            {badge ? <Badge label={badge} style={styles.pickerBadge} /> : null}
        </View>
    );
}

export function PickerButtons({ attachments, disabled, onPick }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const user = useCurrentUser();
    const [isUpsellOpen, setIsUpsellOpen] = useState(false);
    const imageCount = attachments.filter(({ file }) => file.kind === 'image').length;
    const isDisabled = disabled || user.is_banned;

    function openPro() {
        setIsUpsellOpen(false);
        navigation.navigate('Pro', { reason: 'video' });
    }

    return (
        <View style={styles.pickers}>
            <PickerButton
                icon={GalleryAddIcon}
                text={t('composer.attachments.photos', { added: imageCount, max: MAX_IMAGE_COUNT })}
                label={t('composer.attachments.addPhotos')}
                disabled={isDisabled || imageCount >= MAX_IMAGE_COUNT || hasVideo(attachments)}
                onPress={() => onPick('image')}
            />
            <PickerButton
                icon={VideocameraIcon}
                text={t('composer.attachments.video')}
                label={t('composer.attachments.addVideo')}
                badge={!user.is_pro && t('composer.attachments.pro')}
                disabled={isDisabled || attachments.length > 0}
                onPress={() => (user.is_pro ? onPick('video') : setIsUpsellOpen(true))}
            />
            <ConfirmSheet
                isOpen={isUpsellOpen}
                onClose={() => setIsUpsellOpen(false)}
                title={t('composer.videoUpsell.title')}
                message={t('composer.videoUpsell.message')}
                confirmLabel={t('composer.videoUpsell.confirm')}
                cancelLabel={t('composer.videoUpsell.cancel')}
                onConfirm={openPro}
            />
        </View>
    );
}
