import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { useCreatePasskey } from 'Queries/passkeys';
import { Button, useToast } from 'UI/Components';
import { useErrorToast } from '../ErrorToast';

/**
 * Opens the system's passkey prompt and reports the result in a toast. Other props go to `Button`.
 *
 * @param {object} props
 * @param {() => void} [props.onAdded]
 */
export function AddPasskeyButton({ onAdded, ...buttonProps }) {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const isOnline = useIsOnline();
    const { mutate, isPending } = useCreatePasskey({
        onSuccess: (passkey) => {
            if (passkey) {
                showToast({ message: t('passkeys.added'), tone: 'success' });
                onAdded?.();
            }
        },
        onError: useErrorToast()
    });

    return (
        <Button
            label={t('passkeys.add')}
            isLoading={isPending}
            disabled={!isOnline}
            onPress={() => mutate()}
            {...buttonProps}
        />
    );
}
