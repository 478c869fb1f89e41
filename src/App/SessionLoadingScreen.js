import { useTranslation } from 'react-i18next';

import { useSignOut } from 'Queries/session';
import { Button, Screen } from 'UI/Components';
import { QueryFallback } from 'UI/Widgets';

import { useHideSplashScreen } from './useHideSplashScreen';

/** Shown between signing in and the arrival of the user's record. */
export function SessionLoadingScreen({ userQuery }) {
    const { t } = useTranslation();
    const signOut = useSignOut();
    useHideSplashScreen();

    return (
        <Screen hasBottomInset>
            <QueryFallback query={userQuery} />
            {userQuery.isFetching ? null : (
                <Button
                    variant='text'
                    label={t('app.signOut')}
                    isLoading={signOut.isPending}
                    onPress={() => signOut.mutate()}
                />
            )}
        </Screen>
    );
}
