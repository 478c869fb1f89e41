import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_IMAGE_COUNT } from 'Constants/media';
import { FieldError } from 'UI/Components';
import { PhotoAccessBanner, useMediaPicker } from 'UI/Widgets';
import { getErrorMessage } from 'Utils/errors';

import { createAttachment, getAttachmentConflict, restartUpload } from '../draft';
import { AttachmentTile } from './AttachmentTile';
import { PickerButtons } from './PickerButtons';
import { styles } from './styles';

/**
 * The draft's photos or video with their uploads, and the buttons that add more.
 *
 * @param {object} props
 * @param {import('../draft').Attachment[]} props.attachments
 * @param {import('react').Dispatch<import('react').SetStateAction<import('../draft').Attachment[]>>} props.setAttachments
 * @param {import('react').ReactNode} props.trailing Shown at the right of the buttons.
 */
export function Attachments({ attachments, setAttachments, trailing }) {
    const { t } = useTranslation();
    const { isDenied, isPicking, pickFiles } = useMediaPicker();
    const conflict = getAttachmentConflict(attachments);

    const updateAttachment = useCallback(
        (id, changes) =>
            setAttachments((current) => current.map((item) => (item.id === id ? { ...item, ...changes } : item))),
        [setAttachments]
    );

    async function addFiles(kind) {
        const addedAttachments = (await pickFiles(kind, MAX_IMAGE_COUNT - attachments.length)).map(createAttachment);
        setAttachments((current) => [...current, ...addedAttachments]);
    }

    function getName({ file }, index) {
        return t(`composer.attachments.${file.kind === 'video' ? 'videoName' : 'photoName'}`, { position: index + 1 });
    }

    function describeFailure(attachment, index) {
        const { error } = attachment;
        // A phone also reports a temporary file that the system has deleted as a network failure.
        const message = error.code === 'network' ? t('composer.attachments.interrupted') : getErrorMessage(error);
        return attachments.length > 1
            ? t('composer.attachments.failure', { name: getName(attachment, index), message })
            : message;
    }

    return (
        <>
            {attachments.length > 0 ? (
                <View style={styles.section}>
                    <View style={styles.tiles}>
                        {attachments.map((attachment, index) => (
                            <AttachmentTile
                                key={attachment.id}
                                attachment={attachment}
                                name={getName(attachment, index)}
                                isAlone={attachments.length === 1}
                                onUpdate={updateAttachment}
                                onRetry={() => updateAttachment(attachment.id, restartUpload(attachment))}
                                onRemove={() =>
                                    setAttachments((current) => current.filter(({ id }) => id !== attachment.id))
                                }
                            />
                        ))}
                    </View>
                    {attachments.map((attachment, index) => (
                        <FieldError
                            key={attachment.id}
                            message={attachment.error && describeFailure(attachment, index)}
                        />
                    ))}
                    <FieldError message={conflict && t(conflict)} />
                </View>
            ) : null}
            <View style={styles.toolbar}>
                <PickerButtons attachments={attachments} disabled={isDenied || isPicking} onPick={addFiles} />
                {trailing}
            </View>
            {isDenied ? <PhotoAccessBanner /> : null}
        </>
    );
}
