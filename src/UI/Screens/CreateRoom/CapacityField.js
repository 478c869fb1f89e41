import { AddIcon } from '@solar-icons/react-native/outline/add';
import { MinusIcon } from '@solar-icons/react-native/outline/minus';
import { useTranslation } from 'react-i18next';

import { MIN_ROOM_CAPACITY } from 'Constants/rooms';
import { IconButton, TextField } from 'UI/Components';

import { styles } from './styles';

/**
 * A number that is typed or stepped.
 *
 * @param {{ value: string, max: number, error?: string, onChange: (value: string) => void }} props
 */
export function CapacityField({ value, max, error, onChange }) {
    const { t } = useTranslation();
    const capacity = Number.parseInt(value, 10) || 0;

    function renderStepButton(step, icon, label, isDisabled) {
        const nextCapacity = Math.min(Math.max(capacity + step, MIN_ROOM_CAPACITY), max);
        return (
            <IconButton
                icon={icon}
                label={label}
                disabled={isDisabled}
                onPress={() => onChange(String(nextCapacity))}
            />
        );
    }

    return (
        <TextField
            label={t('createRoom.capacity')}
            hint={t('createRoom.capacityHint', { min: MIN_ROOM_CAPACITY, max })}
            keyboardType='number-pad'
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            error={error}
            leading={renderStepButton(-1, MinusIcon, t('createRoom.decreaseCapacity'), capacity <= MIN_ROOM_CAPACITY)}
            trailing={renderStepButton(1, AddIcon, t('createRoom.increaseCapacity'), capacity >= max)}
            boxStyle={styles.capacityBox}
            inputStyle={styles.capacityInput}
        />
    );
}
