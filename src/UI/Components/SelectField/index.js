import { AltArrowDownIcon } from '@solar-icons/react-native/outline/alt-arrow-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from 'UI/Primitives';
import { FieldError } from '../FieldError';
import { FieldLabel } from '../FieldLabel';
import { styles as fieldStyles } from '../TextField/styles';
import { styles } from './styles';

/**
 * A button in the shape of a field, which opens an `OptionSheet`. Its accessible name is "Country: Germany", or the
 * label alone without a value. Other props go to `Touchable`.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.value] The text of the current choice.
 * @param {string} [props.placeholder]
 * @param {() => void} props.onPress
 * @param {import('react').ReactNode} [props.hint] Shown at the right of the label.
 * @param {string | false} [props.error] Shown below.
 * @param {import('react').ReactNode} [props.leading] A node before the text, such as a flag.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function SelectField({ label, value, placeholder, hint, error, leading, style, ...touchableProps }) {
    const { t } = useTranslation();

    return (
        <View style={[fieldStyles.field, style]}>
            <FieldLabel label={label} hint={hint} />
            <Touchable
                aria-label={value ? t('controls.labelWithValue', { label, value }) : label}
                hasScale={false}
                style={[fieldStyles.box, error && fieldStyles.invalidBox]}
                {...touchableProps}
            >
                {leading}
                <Text
                    variant='input'
                    color={value ? 'textPrimary' : 'textMuted'}
                    numberOfLines={1}
                    style={styles.value}
                >
                    {value || placeholder}
                </Text>
                <Icon icon={AltArrowDownIcon} size={20} color='textMuted' />
            </Touchable>
            <FieldError message={error} />
        </View>
    );
}
