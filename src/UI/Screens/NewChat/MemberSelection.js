import { CloseIcon } from '@solar-icons/react-native/outline/close';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { spacing } from 'Assets/theme';
import { MAX_GROUP_SIZE } from 'Constants/chats';
import { useIsOnline } from 'Queries/connectivity';
import { Button, Chip, ScrollRow, useBottomInset, useToast } from 'UI/Components';
import { Icon } from 'UI/Primitives';
import { Avatar } from 'UI/Widgets';
import { getErrorMessage } from 'Utils/errors';

import { PlayerPicker } from './PlayerPicker';
import { styles } from './styles';

/**
 * Chooses players for a group, up to its size limit. Render it as the last child of `Screen`.
 *
 * @param {object} props
 * @param {{ id: string }[]} props.members Who is in the group already, apart from the user.
 * @param {object[]} props.players The selection.
 * @param {(players: object[]) => void} props.onChange
 * @param {string} props.submitLabel
 * @param {boolean} props.isSubmitting
 * @param {() => void} props.onSubmit
 */
export function MemberSelection({ members, players, onChange, submitLabel, isSubmitting, onSubmit }) {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const isOnline = useIsOnline();
    const bottomInset = useBottomInset();
    const selectedIds = players.map((player) => player.id);

    function togglePlayer(player) {
        // Uncovers the footer. Above the keyboard, it would leave a small phone no room for the results.
        Keyboard.dismiss();
        if (selectedIds.includes(player.id)) {
            onChange(players.filter(({ id }) => id !== player.id));
        } else if (1 + members.length + players.length < MAX_GROUP_SIZE) {
            onChange([player, ...players]);
        } else {
            showToast({ message: getErrorMessage({ code: 'group_full' }), tone: 'warning' });
        }
    }

    return (
        <>
            <PlayerPicker onPress={togglePlayer} selectedIds={selectedIds} memberIds={members.map(({ id }) => id)} />
            <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
                {players.length > 0 ? (
                    <ScrollRow>
                        {players.map((player) => (
                            <Chip
                                key={player.id}
                                isSelected
                                label={player.handle}
                                aria-label={t('chats.picker.remove', { handle: player.handle })}
                                leading={<Avatar user={player} size={20} />}
                                trailing={<Icon icon={CloseIcon} size={14} color='textSecondary' />}
                                onPress={() => togglePlayer(player)}
                            />
                        ))}
                    </ScrollRow>
                ) : null}
                <Button
                    label={submitLabel}
                    disabled={players.length === 0 || !isOnline}
                    isLoading={isSubmitting}
                    onPress={onSubmit}
                />
            </View>
        </>
    );
}
