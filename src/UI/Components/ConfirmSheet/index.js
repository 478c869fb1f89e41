import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Sheet } from '../Sheet';
import { TextSlot } from '../TextSlot';

/**
 * Asks before an action. It stays open after confirmation: close it when the action succeeds.
 *
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose
 * @param {string} props.title The question.
 * @param {import('react').ReactNode} [props.message] The consequence, as a string or a node.
 * @param {string} props.confirmLabel
 * @param {() => void} props.onConfirm
 * @param {string} [props.cancelLabel] Defaults to Cancel.
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.isPending] Shows a spinner and prevents closing.
 * @param {boolean} [props.isConfirmDisabled]
 * @param {string | false} [props.error] Why the action failed.
 * @param {import('react').ReactNode} [props.children] Shown under the message.
 */
export function ConfirmSheet({
    isOpen,
    onClose,
    title,
    message,
    confirmLabel,
    onConfirm,
    cancelLabel,
    isDestructive = false,
    isPending = false,
    isConfirmDisabled = false,
    error,
    children
}) {
    const { t } = useTranslation();

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={title}
            trailing={false}
            isDismissible={!isPending}
            footer={
                <>
                    <Button
                        variant={isDestructive ? 'destructive' : 'primary'}
                        label={confirmLabel}
                        isLoading={isPending}
                        disabled={isConfirmDisabled}
                        onPress={() => onConfirm()}
                    />
                    <Button
                        variant='tonal'
                        label={cancelLabel ?? t('controls.cancel')}
                        disabled={isPending}
                        onPress={onClose}
                    />
                </>
            }
        >
            <TextSlot content={message} color='textSecondary' />
            {children}
            <FieldError message={error} />
        </Sheet>
    );
}
