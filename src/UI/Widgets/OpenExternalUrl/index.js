import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from 'UI/Components';

/** Returns a function that opens a web or `mailto:` URL in another app, or shows the address if no app handles it. */
export function useOpenExternalUrl() {
    const { t } = useTranslation();
    const { showToast } = useToast();
    return (url) =>
        Linking.openURL(url).catch(() =>
            showToast({ message: t('about.cannotOpen', { address: url.replace('mailto:', '') }), tone: 'error' })
        );
}
