import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { useStoredValue } from 'Queries/storedValues';
import { Button, CharacterCounter, FormScrollView, Screen, ScreenHeader, StatusBanner } from 'UI/Components';
import { OfflineBanner } from 'UI/Widgets';
import { getErrorMessage } from 'Utils/errors';

import { Attachments } from './Attachments';
import { CloseSheet } from './CloseSheet';
import { hasContent, MAX_POST_LENGTH } from './draft';
import { LfgSection } from './LfgSection';
import { SharedMatch } from './SharedMatch';
import { styles } from './styles';
import { TextSection } from './TextSection';
import { useComposer } from './useComposer';

/** Route params, both optional: `imageFile` (a LocalFile) and `match` (`{ accountId, matchId, card }`). */
export function ComposerScreen({ navigation, route }) {
    const { value, setValue, isLoaded } = useStoredValue('postDraft');

    return (
        <Screen>
            {isLoaded ? (
                <Composer storedDraft={value} saveDraft={setValue} params={route.params} onClose={navigation.goBack} />
            ) : null}
        </Screen>
    );
}

function Composer({ onClose, ...options }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const { form, draft, isRestored, setAttachments, deleteDraft, canPublish } = useComposer(options);
    const [isCloseSheetOpen, setIsCloseSheetOpen] = useState(false);
    const isOnline = useIsOnline();
    const refusal = user.is_banned ? getErrorMessage({ code: 'banned' }) : isOnline && form.status;

    function discardDraft() {
        deleteDraft();
        onClose();
    }

    return (
        <>
            <ScreenHeader
                title={t('composer.title')}
                backButton='close'
                onBack={() => (hasContent(draft) && !form.isSubmitting ? setIsCloseSheetOpen(true) : onClose())}
                trailing={
                    <Button
                        isCompact
                        label={t('composer.publish')}
                        disabled={!canPublish}
                        isLoading={form.isSubmitting}
                        onPress={form.submitForm}
                    />
                }
            />
            <OfflineBanner message={t('composer.offline')} />
            {refusal ? (
                <StatusBanner
                    title={t(user.is_banned ? 'composer.bannedTitle' : 'composer.refusedTitle')}
                    message={refusal}
                    style={styles.banner}
                />
            ) : null}
            <FormScrollView>
                <View style={[styles.fields, form.isSubmitting && styles.lockedFields]}>
                    <TextSection
                        value={draft.text}
                        error={form.errors.text && t(form.errors.text)}
                        isRestored={isRestored && !form.dirty}
                        isEditable={!form.isSubmitting}
                        isCompact={draft.attachments.length > 0 || draft.match !== null}
                        onChange={form.handleChange('text')}
                    />
                    {draft.match ? (
                        <SharedMatch card={draft.match.card} onRemove={() => form.setFieldValue('match', null)} />
                    ) : null}
                    <Attachments
                        attachments={draft.attachments}
                        setAttachments={setAttachments}
                        trailing={<CharacterCounter value={draft.text} limit={MAX_POST_LENGTH} />}
                    />
                    <LfgSection
                        isOn={draft.hasLfg}
                        lfg={draft.lfg}
                        onToggle={(isOn) => form.setFieldValue('hasLfg', isOn)}
                        onChange={(changes) => form.setFieldValue('lfg', { ...draft.lfg, ...changes })}
                    />
                </View>
            </FormScrollView>
            <CloseSheet
                isOpen={isCloseSheetOpen}
                onClose={() => setIsCloseSheetOpen(false)}
                onKeep={onClose}
                onDiscard={discardDraft}
            />
        </>
    );
}
