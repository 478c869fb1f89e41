import { useTranslation } from 'react-i18next';

import { useServices } from 'Services';
import { useToast } from 'UI/Components';

export function useCopyMessage() {
    const { t } = useTranslation();
    const { clipboard } = useServices();
    const { showToast } = useToast();

    return async ({ kind, body }) => {
        await clipboard.setText(body);
        showToast({ message: t(`conversation.copied.${kind}`), tone: 'success' });
    };
}
