import { CloseCircleIcon } from '@solar-icons/react-native/bold/close-circle';
import { MagnifierIcon } from '@solar-icons/react-native/outline/magnifier';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { styles } from './styles';

/**
 * A search input with the role `searchbox` and a clear button. Other props go to `TextField`.
 *
 * @param {object} props
 * @param {string} props.value
 * @param {(value: string) => void} props.onChangeText
 * @param {string} [props.placeholder] Also the accessible name. Defaults to Search.
 */
export function SearchField({ value, onChangeText, placeholder, ...fieldProps }) {
    const { t } = useTranslation();
    const name = placeholder ?? t('controls.search');

    return (
        <TextField
            role='searchbox'
            aria-label={name}
            placeholder={name}
            value={value}
            onChangeText={onChangeText}
            icon={MagnifierIcon}
            autoCapitalize='none'
            autoCorrect={false}
            enterKeyHint='search'
            boxStyle={styles.box}
            trailing={
                value ? (
                    <IconButton
                        icon={CloseCircleIcon}
                        iconSize={20}
                        color='textMuted'
                        label={t('controls.clearSearch')}
                        onPress={() => onChangeText('')}
                    />
                ) : null
            }
            {...fieldProps}
        />
    );
}
