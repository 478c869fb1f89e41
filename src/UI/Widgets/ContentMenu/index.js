import { useNavigation } from '@react-navigation/native';
import { CopyIcon } from '@solar-icons/react-native/outline/copy';
import { FlagIcon } from '@solar-icons/react-native/outline/flag';
import { TrashBinTrashIcon } from '@solar-icons/react-native/outline/trash-bin-trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { useServices } from 'Services';
import { ActionSheet, ConfirmSheet, useToast } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';
import { useBlocking } from '../Blocking';
import { useErrorToast } from '../ErrorToast';

/**
 * The menu of a post or comment. Lists recycle their rows, so the list owns the menu and a row only opens it.
 *
 * @template {{ id: string, text: string, author: { id: string } }} Content
 * @param {object} options
 * @param {'post' | 'comment'} options.contentType
 * @param {import('@tanstack/react-query').UseMutationResult} options.deletion Its variable is the content.
 * @param {(content: Content) => (import('UI/Components/ActionSheet').SheetAction | false)[]} [options.listActions]
 *     Shown first.
 * @param {() => void} [options.onDeleted]
 * @returns {{ openMenu: (content: Content) => void, menu: import('react').ReactNode }} `openMenu` is stable.
 */
export function useContentMenu({ contentType, deletion, listActions, onDeleted }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const userId = useCurrentUser().id;
    const { clipboard } = useServices();
    const { showToast } = useToast();
    const showError = useErrorToast();
    const { buildBlockAction, blockSheet } = useBlocking();
    const [menuContent, setMenuContent] = useState(null);
    const [contentToDelete, setContentToDelete] = useState(null);

    function copyText(text) {
        clipboard.setText(text).then(() => showToast({ message: t('posts.menu.copied'), tone: 'success' }), showError);
    }

    function closeConfirmation() {
        setContentToDelete(null);
        deletion.reset();
    }

    function deleteContent() {
        deletion.mutate(contentToDelete, {
            onSuccess: () => {
                setContentToDelete(null);
                showToast({ message: t(`posts.menu.${contentType}.deleted`), tone: 'success' });
                onDeleted?.();
            }
        });
    }

    function listAllActions(content) {
        const isOwnContent = content.author.id === userId;
        const deleteAction = {
            label: t(`posts.menu.${contentType}.delete`),
            icon: TrashBinTrashIcon,
            onPress: () => setContentToDelete(content)
        };
        const reportAction = {
            label: t(`posts.menu.${contentType}.report`),
            icon: FlagIcon,
            onPress: () => navigation.navigate('Report', { targetType: contentType, targetId: content.id })
        };
        return [
            ...(listActions?.(content) ?? []),
            content.text && { label: t('posts.menu.copy'), icon: CopyIcon, onPress: () => copyText(content.text) },
            { ...(isOwnContent ? deleteAction : reportAction), isDestructive: true, disabled: !isOnline },
            !isOwnContent && buildBlockAction(content.author)
        ];
    }

    const menu = (
        <>
            <ActionSheet
                isOpen={menuContent !== null}
                onClose={() => setMenuContent(null)}
                actions={menuContent ? listAllActions(menuContent) : []}
            />
            <ConfirmSheet
                isDestructive
                isOpen={contentToDelete !== null}
                onClose={closeConfirmation}
                title={t(`posts.menu.${contentType}.confirmTitle`)}
                message={t(`posts.menu.${contentType}.confirmMessage`)}
                confirmLabel={t('posts.menu.confirm')}
                onConfirm={deleteContent}
                isPending={deletion.isPending}
                error={deletion.isError && getErrorMessage(deletion.error)}
            />
            {blockSheet}
        </>
    );

    return { openMenu: setMenuContent, menu };
}
