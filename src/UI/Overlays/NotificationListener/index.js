import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useNotificationEvents, usePushRegistration } from 'Queries/notifications';
import { useServices } from 'Services';
import { useToast } from 'UI/Components';
import { useOpenLink } from 'UI/Widgets';

function isChatOnScreen(url, route) {
    return route?.name === 'Chat' && url.endsWith(route.params.conversationId);
}

/**
 * Keeps the inbox current, registers for push and handles push messages. Mount it once, after the navigator and inside
 * its container, so that the tap that launched the app can navigate.
 */
export function NotificationListener() {
    const { push } = useServices();
    const { showToast } = useToast();
    const navigation = useNavigation();
    const openLink = useOpenLink();
    useNotificationEvents();
    usePushRegistration();

    useEffect(
        () =>
            push.onMessage(({ title, body, url, isOpened }) => {
                if (isOpened) {
                    openLink(url);
                } else if (!isChatOnScreen(url, navigation.getCurrentRoute())) {
                    showToast({ message: body ? `${title}: ${body}` : title });
                }
            }),
        [navigation, openLink, push, showToast]
    );

    return null;
}
