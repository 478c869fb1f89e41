import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from 'Queries/currentUser';
import { useToast } from 'UI/Components';
import { useProfileForm } from 'UI/Widgets';

export function useEditProfile() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showToast } = useToast();
    const { profile } = useCurrentUser();
    const form = useProfileForm(profile);
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(form.isDirty && !form.isSaved, ({ data }) => setBlockedAction(data.action));

    useEffect(() => {
        if (form.isSaved) {
            showToast({ message: t('editProfile.saved'), tone: 'success' });
            navigation.goBack();
        }
    }, [form.isSaved, navigation, showToast, t]);

    return {
        form,
        player: { ...profile, ...form.values },
        isDiscardOpen: blockedAction !== null,
        keepEditing: () => setBlockedAction(null),
        discardChanges: () => navigation.dispatch(blockedAction)
    };
}
