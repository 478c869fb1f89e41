import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from 'Queries/currentUser';
import { useToast } from 'UI/Components';
import { useProfileForm } from 'UI/Widgets';
import { getErrorMessage } from 'Utils/errors';
import { usePhotoChange } from './usePhotoChange';

export function useEditProfile() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showToast } = useToast();
    const { profile } = useCurrentUser();
    const [isSaved, setIsSaved] = useState(false);
    const [blockedAction, setBlockedAction] = useState(null);
    const photo = usePhotoChange(profile.avatar_url);
    const form = useProfileForm(profile, () => photo.saveChange(() => setIsSaved(true)));
    const hasChanges = form.isDirty || photo.isChanged;

    usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

    // In an effect, so that the screen no longer prevents its removal.
    useEffect(() => {
        if (isSaved) {
            showToast({ message: t('editProfile.saved'), tone: 'success' });
            navigation.goBack();
        }
    }, [isSaved, navigation, showToast, t]);

    function selectPreset(preset) {
        form.setValue('avatar', preset);
        photo.selectFile(null);
    }

    function discardChanges() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
    }

    return {
        form,
        player: { ...profile, ...form.values, avatar_url: photo.url },
        selectPreset,
        selectPhoto: photo.selectFile,
        hasChanges,
        isSaving: form.isSaving || photo.isSaving,
        error:
            form.formError || (photo.error && t('editProfile.photoFailed', { reason: getErrorMessage(photo.error) })),
        isDiscardOpen: blockedAction !== null,
        keepEditing: () => setBlockedAction(null),
        discardChanges
    };
}
