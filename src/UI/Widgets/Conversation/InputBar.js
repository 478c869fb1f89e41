import { PlaneIcon } from '@solar-icons/react-native/bold/plane';
import { GamepadIcon } from '@solar-icons/react-native/outline/gamepad';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from 'Assets/theme';
import { MAX_MESSAGE_LENGTH } from 'Constants/chats';
import { useIsOnline } from 'Queries/connectivity';
import { useStoredValue } from 'Queries/storedValues';
import { IconButton, TextField, useBottomInset } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { countCodePoints } from 'Utils/text';

import { GameNameSheet } from './GameNameSheet';
import { INPUT_HEIGHT, styles } from './styles';

function Bar({ children }) {
    return <View style={[styles.bar, { paddingBottom: useBottomInset() + spacing.md }]}>{children}</View>;
}

/** @param {{ message: string }} props Why the user cannot write. */
export function ClosedInputBar({ message }) {
    return (
        <Bar>
            <Text variant='small' color='textSecondary' align='center' style={styles.closedMessage}>
                {message}
            </Text>
        </Bar>
    );
}

function useDraft(conversationId) {
    const storedDraft = useStoredValue(`messageDraft/${conversationId}`);
    // The stored value updates a tick late, which would move the cursor.
    const [editedText, setEditedText] = useState(null);

    function setText(text) {
        setEditedText(text);
        storedDraft.setValue(text);
    }

    return [editedText ?? storedDraft.value ?? '', setText];
}

/**
 * @param {object} props
 * @param {string} props.conversationId
 * @param {boolean} props.isConnected Typing works without a connection, and sending does not.
 * @param {(message: { kind: 'text' | 'game_name', body: string }) => void} props.onSend
 */
export function InputBar({ conversationId, isConnected, onSend }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const [text, setText] = useDraft(conversationId);
    const [isGameNameSheetOpen, setIsGameNameSheetOpen] = useState(false);
    const body = text.trim();
    const excessLength = countCodePoints(body) - MAX_MESSAGE_LENGTH;

    function sendText() {
        onSend({ kind: 'text', body });
        setText('');
    }

    return (
        <Bar>
            {isConnected ? null : (
                <Text role='status' aria-live='polite' variant='caption' color='warning' align='center'>
                    {t(isOnline ? 'conversation.connecting' : 'conversation.offline')}
                </Text>
            )}
            <View style={styles.inputRow}>
                <TextField
                    multiline
                    aria-label={t('conversation.input')}
                    placeholder={t('conversation.input')}
                    value={text}
                    onChangeText={setText}
                    error={excessLength > 0 && t('conversation.tooLong', { count: excessLength })}
                    style={styles.fill}
                    boxStyle={styles.inputBox}
                    inputStyle={styles.input}
                    trailing={
                        text ? null : (
                            <IconButton
                                icon={GamepadIcon}
                                color='link'
                                label={t('conversation.gameName.share')}
                                disabled={!isConnected}
                                onPress={() => setIsGameNameSheetOpen(true)}
                                style={styles.gameNameButton}
                            />
                        )
                    }
                />
                <IconButton
                    icon={PlaneIcon}
                    iconSize={22}
                    variant='primary'
                    size={INPUT_HEIGHT}
                    label={t('conversation.send')}
                    disabled={!isConnected || !body || excessLength > 0}
                    onPress={sendText}
                />
            </View>
            {isGameNameSheetOpen ? (
                <GameNameSheet
                    onSend={(gameName) => onSend({ kind: 'game_name', body: gameName })}
                    onClose={() => setIsGameNameSheetOpen(false)}
                />
            ) : null}
        </Bar>
    );
}
