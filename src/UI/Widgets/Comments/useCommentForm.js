import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useCreateComment } from 'Queries/comments';
import { useStoredValue } from 'Queries/storedValues';
import { countCodePoints } from 'Utils/text';

export const MAX_COMMENT_LENGTH = 500;

/** A comment's draft, which stays on the phone until the server accepts it. */
export function useCommentForm(postId) {
    const draft = useStoredValue(`commentDraft/${postId}`);
    const creation = useCreateComment(postId);
    // The stored value updates one tick after a keystroke, which would move the cursor.
    const [typedText, setTypedText] = useState(null);
    const latestDraftRef = useRef(null);
    const text = typedText ?? draft.value?.text ?? '';
    const length = countCodePoints(text.trim());

    function setText(nextText) {
        // Sending unchanged text again reuses its id, so a lost response creates no duplicate.
        latestDraftRef.current = nextText ? { client_id: createUuid(), text: nextText } : null;
        setTypedText(nextText);
        draft.setValue(latestDraftRef.current);
        if (creation.isError) {
            creation.reset();
        }
    }

    function submitComment() {
        const body = latestDraftRef.current ?? draft.value;
        latestDraftRef.current = body;
        // `mutateAsync` settles even after the sheet has closed. A failure is shown through `creation.error`.
        creation.mutateAsync(body).then(
            () => latestDraftRef.current === body && setText(''),
            () => {}
        );
    }

    return {
        text,
        length,
        setText,
        submitComment,
        isValid: length > 0 && length <= MAX_COMMENT_LENGTH,
        isSending: creation.isPending,
        error: creation.error
    };
}
