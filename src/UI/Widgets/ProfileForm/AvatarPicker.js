import { PenIcon } from '@solar-icons/react-native/bold/pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { AVATAR_PRESETS } from 'Constants/profile';
import { Sheet } from 'UI/Components';
import { Gradient, Icon, Touchable } from 'UI/Primitives';
import { Avatar, getAvatarRadius } from '../Avatar';
import { PhotoButton } from './PhotoButton';
import { PresetGrid, usePresetWidth } from './PresetGrid';
import { styles } from './styles';

/**
 * The avatar as a button that opens a sheet of presets.
 *
 * @param {object} props
 * @param {{ avatar: string, avatar_url?: string | null }} props.user
 * @param {(preset: string) => void} props.onChange
 * @param {number} props.size
 * @param {(file: import('Services/interfaces').LocalFile) => void} [props.onPickPhoto] Also offers the photo library.
 */
export function AvatarPicker({ user, onChange, size, onPickPhoto }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const presetSize = usePresetWidth();

    function selectPreset(preset) {
        setIsOpen(false);
        onChange(preset);
    }

    function selectPhoto(file) {
        setIsOpen(false);
        onPickPhoto(file);
    }

    return (
        <>
            <Touchable role='button' aria-label={t('profileForm.changeAvatar')} onPress={() => setIsOpen(true)}>
                <Avatar user={user} size={size} />
                <View style={styles.editBadge}>
                    <Gradient gradient='primary' radius={radii.round} />
                    <Icon icon={PenIcon} size={14} color='background' />
                </View>
            </Touchable>
            <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('profileForm.avatarTitle')}>
                <PresetGrid
                    label={t('profileForm.avatarTitle')}
                    presets={AVATAR_PRESETS}
                    value={user.avatar_url ? null : user.avatar}
                    onChange={selectPreset}
                    getLabel={(avatar) => t(`profileForm.avatars.${avatar}`)}
                    renderPreset={(avatar) => <Avatar user={{ avatar }} size={presetSize} />}
                    radius={getAvatarRadius(presetSize)}
                />
                {onPickPhoto ? <PhotoButton onPick={selectPhoto} /> : null}
            </Sheet>
        </>
    );
}
