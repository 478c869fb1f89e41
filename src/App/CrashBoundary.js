import { DangerTriangleIcon } from '@solar-icons/react-native/bold/danger-triangle';
import { useQueryClient } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from 'UI/Components';

import { useHideSplashScreen } from './useHideSplashScreen';

/** Replaces the navigator after a rendering error. Its button restarts navigation at the first tab. */
export function CrashBoundary({ children }) {
    const queryClient = useQueryClient();
    return (
        // Cached data may be the cause, and would cause the error again.
        <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.clear()}>
            {children}
        </ErrorBoundary>
    );
}

function CrashScreen({ resetErrorBoundary }) {
    const { t } = useTranslation();
    useHideSplashScreen();

    return (
        <Screen hasBottomInset>
            <EmptyState
                icon={DangerTriangleIcon}
                iconColor='warning'
                title={t('app.crash.title')}
                message={t('app.crash.text')}
                actionLabel={t('app.crash.action')}
                onAction={resetErrorBoundary}
            />
        </Screen>
    );
}
