import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { MAX_BIO_LENGTH } from 'Constants/profile';
import { useIsOnline } from 'Queries/connectivity';
import { Button, ConfirmSheet, FieldError, FormScrollView, Screen, ScreenHeader, TextField } from 'UI/Components';
import { GradientBorder } from 'UI/Primitives';
import {
    AvatarPicker,
    BannerPicker,
    HandleField,
    OfflineBanner,
    ProfileBanner,
    ProfileCardPreview,
    ProfileFields
} from 'UI/Widgets';
import { AVATAR_SIZE, styles } from './styles';
import { useEditProfile } from './useEditProfile';

export function EditProfileScreen() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const {
        form,
        player,
        selectPreset,
        selectPhoto,
        hasChanges,
        isSaving,
        error,
        isDiscardOpen,
        keepEditing,
        discardChanges
    } = useEditProfile();

    return (
        <Screen>
            <ScreenHeader title={t('editProfile.title')} />
            <OfflineBanner message={t('editProfile.offline')} />
            <FormScrollView
                footer={
                    <>
                        <FieldError message={error} />
                        <Button
                            label={t('editProfile.submit')}
                            isLoading={isSaving}
                            disabled={!hasChanges || !isOnline}
                            onPress={form.submit}
                        />
                    </>
                }
            >
                <View>
                    <View>
                        <ProfileBanner banner={form.values.banner} style={styles.banner} />
                        <GradientBorder gradient='cardBorder' radius={radii.card} />
                    </View>
                    <View style={styles.avatar}>
                        <AvatarPicker
                            user={player}
                            size={AVATAR_SIZE}
                            onChange={selectPreset}
                            onPickPhoto={selectPhoto}
                        />
                    </View>
                </View>
                <BannerPicker value={form.values.banner} onChange={(banner) => form.setValue('banner', banner)} />
                <HandleField form={form} />
                <TextField
                    multiline
                    label={t('editProfile.bio')}
                    placeholder={t('editProfile.bioPlaceholder')}
                    characterLimit={MAX_BIO_LENGTH}
                    value={form.values.bio}
                    onChangeText={(bio) => form.setValue('bio', bio)}
                    onBlur={() => form.setTouched('bio')}
                    error={form.getError('bio')}
                />
                <ProfileFields form={form} />
                <ProfileCardPreview player={player} />
            </FormScrollView>
            <ConfirmSheet
                isOpen={isDiscardOpen}
                onClose={keepEditing}
                title={t('editProfile.discardTitle')}
                message={t('editProfile.discardMessage')}
                confirmLabel={t('editProfile.discard')}
                cancelLabel={t('editProfile.keepEditing')}
                isDestructive
                onConfirm={discardChanges}
            />
        </Screen>
    );
}
