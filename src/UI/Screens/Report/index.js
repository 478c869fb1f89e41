import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { Button, ConfirmSheet, FormScrollView, Screen, ScreenHeader, StatusBanner, TextField } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { OfflineBanner } from 'UI/Widgets';
import { getErrorMessage } from 'Utils/errors';
import { ReasonList } from './ReasonList';
import { ReportSent } from './ReportSent';
import { styles } from './styles';
import { MAX_NOTE_LENGTH, useReportForm } from './useReportForm';

/** The route's params are `targetType` and `targetId`. */
export function ReportScreen({ route }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const isBanned = useCurrentUser().is_banned;
    const { form, creation, discardSheetProps } = useReportForm(route.params);
    const refusal = isBanned ? { code: 'banned' } : creation.error;

    if (creation.isSuccess) {
        return (
            <Screen>
                <ScreenHeader backButton='close' />
                <ReportSent receipt={creation.data} />
            </Screen>
        );
    }
    return (
        <Screen>
            <ScreenHeader backButton='close' title={t(`report.titles.${route.params.targetType}`)} />
            <OfflineBanner message={t('report.offline')} />
            {refusal && isOnline ? (
                <StatusBanner
                    title={t('report.refusedTitle')}
                    message={getErrorMessage(refusal)}
                    style={styles.refusal}
                />
            ) : null}
            <FormScrollView
                footer={
                    <Button
                        label={t('report.send')}
                        onPress={form.submitForm}
                        isLoading={creation.isPending}
                        disabled={!isOnline || isBanned || !form.values.reason || !form.isValid}
                    />
                }
            >
                <View>
                    <Text variant='title' role='heading'>
                        {t('report.question')}
                    </Text>
                    <Text color='textSecondary'>{t('report.anonymous')}</Text>
                </View>
                <ReasonList value={form.values.reason} onChange={form.handleChange('reason')} />
                <TextField
                    multiline
                    label={t('report.note')}
                    hint={t('report.optional')}
                    placeholder={t('report.notePlaceholder')}
                    characterLimit={MAX_NOTE_LENGTH}
                    value={form.values.note}
                    onChangeText={form.handleChange('note')}
                    error={form.errors.note}
                />
            </FormScrollView>
            <ConfirmSheet
                {...discardSheetProps}
                isDestructive
                title={t('report.discardTitle')}
                message={t('report.discardMessage')}
                confirmLabel={t('report.discard')}
                cancelLabel={t('report.keepEditing')}
            />
        </Screen>
    );
}
