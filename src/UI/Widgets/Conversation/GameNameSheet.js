import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGameAccounts } from 'Queries/gameAccounts';
import { ConfirmSheet } from 'UI/Components';
import { Card, Text } from 'UI/Primitives';

import { QueryFallback } from '../QueryFallback';

/**
 * Shows the primary account's name and tag before they are sent. Mount it to open it.
 *
 * @param {object} props
 * @param {(gameName: string) => void} props.onSend
 * @param {() => void} props.onClose
 */
export function GameNameSheet({ onSend, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useGameAccounts();
    const account = query.data?.items.find((item) => item.is_primary);
    const gameName = account && `${account.game_name}#${account.tag}`;
    const isUnlinked = query.data !== undefined && !account;

    function handleConfirm() {
        onClose();
        if (gameName) {
            onSend(gameName);
        } else {
            navigation.navigate('LinkAccount');
        }
    }

    return (
        <ConfirmSheet
            isOpen
            onClose={onClose}
            title={t('conversation.gameName.share')}
            message={t(isUnlinked ? 'conversation.gameName.unlinked' : 'conversation.gameName.explanation')}
            confirmLabel={t(isUnlinked ? 'conversation.gameName.link' : 'conversation.gameName.send')}
            isConfirmDisabled={query.data === undefined}
            onConfirm={handleConfirm}
        >
            <QueryFallback query={query} isCompact>
                {gameName ? (
                    <Card variant='accent'>
                        <Text variant='heading' align='center'>
                            {gameName}
                        </Text>
                    </Card>
                ) : null}
            </QueryFallback>
        </ConfirmSheet>
    );
}
