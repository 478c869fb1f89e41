import { UserBlockIcon } from '@solar-icons/react-native/outline/user-block';
import { UserCheckIcon } from '@solar-icons/react-native/outline/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockUser, useUnblockUser } from 'Queries/blocks';
import { useIsOnline } from 'Queries/connectivity';
import { ConfirmSheet, useToast } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';
import { useErrorToast } from '../ErrorToast';

/**
 * Blocking asks first, and unblocking does not. Render `blockSheet` once, outside any recycled row.
 *
 * @param {object} [options]
 * @param {() => void} [options.onBlocked]
 * @returns `buildBlockAction(user, isBlocked)` returns the SheetAction that blocks or unblocks a UserSummary.
 */
export function useBlocking({ onBlocked } = {}) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { showToast } = useToast();
    const [userToBlock, setUserToBlock] = useState(null);
    const [isOpen, setIsOpen] = useState(false);
    const blocking = useBlockUser({
        onBlocked({ handle }) {
            setIsOpen(false);
            showToast({ message: t('blocking.blocked', { handle }), tone: 'success' });
            onBlocked?.();
        }
    });
    const unblocking = useUnblockUser({
        onUnblocked: ({ handle }) => showToast({ message: t('blocking.unblocked', { handle }), tone: 'success' }),
        onError: useErrorToast()
    });

    function openSheet(user) {
        blocking.reset();
        setUserToBlock(user);
        setIsOpen(true);
    }

    function buildBlockAction(user, isBlocked = false) {
        return {
            label: t(isBlocked ? 'blocking.unblockPlayer' : 'blocking.blockPlayer', { handle: user.handle }),
            icon: isBlocked ? UserCheckIcon : UserBlockIcon,
            isDestructive: !isBlocked,
            disabled: !isOnline || unblocking.isPending,
            onPress: () => (isBlocked ? unblocking.mutate(user) : openSheet(user))
        };
    }

    const blockSheet = (
        <ConfirmSheet
            isDestructive
            isOpen={isOpen}
            onClose={() => setIsOpen(false)}
            title={t('blocking.confirmTitle', { handle: userToBlock?.handle })}
            message={t('blocking.confirmMessage')}
            confirmLabel={t('blocking.block')}
            onConfirm={() => blocking.mutate(userToBlock)}
            isPending={blocking.isPending}
            error={blocking.isError && getErrorMessage(blocking.error)}
        />
    );

    return { buildBlockAction, blockSheet };
}
