import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResolveCase } from 'Queries/moderation';
import { ConfirmSheet, useToast } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';

/** A decision is final, so each one is confirmed with its consequence. */
export function useDecisionSheet() {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const resolving = useResolveCase();
    // Outlives `isOpen`, so that the sheet keeps its text while it closes.
    const [decision, setDecision] = useState(null);
    const [isOpen, setIsOpen] = useState(false);

    function getText(key) {
        if (!decision) {
            return '';
        }
        const { target_type: context, author } = decision.moderationCase;
        return t(`moderationQueue.confirm.${decision.resolution}.${key}`, { context, handle: author.handle });
    }

    function openDecisionSheet(moderationCase, resolution) {
        resolving.reset();
        setDecision({ moderationCase, resolution });
        setIsOpen(true);
    }

    function submitDecision() {
        resolving.mutate(decision, {
            onSuccess() {
                setIsOpen(false);
                showToast({ message: getText('done'), tone: 'success' });
            }
        });
    }

    const decisionSheet = (
        <ConfirmSheet
            isDestructive={decision?.resolution !== 'dismissed'}
            isOpen={isOpen}
            onClose={() => setIsOpen(false)}
            title={getText('title')}
            message={getText('message')}
            confirmLabel={getText('label')}
            onConfirm={submitDecision}
            isPending={resolving.isPending}
            error={resolving.isError && getErrorMessage(resolving.error)}
        />
    );

    return { openDecisionSheet, decisionSheet };
}
