import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useCreateGroup } from 'Queries/chats';
import { ConfirmSheet, Screen, ScreenHeader } from 'UI/Components';
import { GROUP_NAME_SCHEMA, GroupNameField, useErrorToast } from 'UI/Widgets';

import { MemberSelection } from './MemberSelection';
import { styles } from './styles';

export function NewGroup() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showError = useErrorToast();
    const createGroup = useCreateGroup();
    const [groupId] = useState(createUuid);
    const [players, setPlayers] = useState([]);
    const form = useFormik({
        initialValues: { name: '' },
        validationSchema: GROUP_NAME_SCHEMA,
        onSubmit: ({ name }) =>
            createGroup.mutate(
                { id: groupId, name: name.trim(), user_ids: players.map((player) => player.id) },
                { onError: showError }
            )
    });
    const [blockedAction, setBlockedAction] = useState(null);
    const isCreated = createGroup.isSuccess;

    usePreventRemove((form.dirty || players.length > 0) && !isCreated, ({ data }) => setBlockedAction(data.action));
    useEffect(() => {
        if (isCreated) {
            navigation.replace('Chat', { conversationId: groupId });
        }
    }, [groupId, isCreated, navigation]);

    return (
        <Screen>
            <ScreenHeader title={t('chats.newGroup.title')} />
            <GroupNameField form={form} style={styles.nameField} />
            <MemberSelection
                members={[]}
                players={players}
                onChange={setPlayers}
                submitLabel={t('chats.newGroup.create')}
                isSubmitting={createGroup.isPending}
                onSubmit={() => form.handleSubmit()}
            />
            <ConfirmSheet
                isOpen={blockedAction !== null}
                isDestructive
                onClose={() => setBlockedAction(null)}
                title={t('chats.newGroup.discardTitle')}
                confirmLabel={t('chats.newGroup.discard')}
                onConfirm={() => navigation.dispatch(blockedAction)}
            />
        </Screen>
    );
}
