import { useNavigation } from '@react-navigation/native';
import { AltArrowDownIcon } from '@solar-icons/react-native/outline/alt-arrow-down';
import { ArrowLeftIcon } from '@solar-icons/react-native/outline/arrow-left';
import { CloseIcon } from '@solar-icons/react-native/outline/close';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from 'UI/Primitives';
import { IconButton } from '../IconButton';
import { TextSlot } from '../TextSlot';
import { styles } from './styles';

const BACK_BUTTONS = {
    back: { icon: ArrowLeftIcon, labelKey: 'controls.back' },
    close: { icon: CloseIcon, labelKey: 'controls.close' },
    minimize: { icon: AltArrowDownIcon, labelKey: 'controls.minimize' }
};

/**
 * The header of a stack screen.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {import('react').ReactNode} [props.subtitle] A string or a node.
 * @param {'back' | 'close' | 'minimize' | 'none'} [props.backButton] Named Back, Close or Minimize. Defaults to `back`.
 * @param {() => void} [props.onBack] Defaults to `navigation.goBack`.
 * @param {import('react').ReactNode} [props.leading] Between the back button and the title, such as an avatar.
 * @param {import('react').ReactNode} [props.trailing] Actions at the right edge.
 * @param {import('react').ReactNode} [props.children] Custom content in the title's position.
 */
export function ScreenHeader({ title, subtitle, backButton = 'back', onBack, leading, trailing, children }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const button = BACK_BUTTONS[backButton];

    return (
        <View style={styles.header}>
            {button ? (
                <IconButton
                    icon={button.icon}
                    label={t(button.labelKey)}
                    onPress={() => (onBack ? onBack() : navigation.goBack())}
                    style={styles.backButton}
                />
            ) : null}
            {leading}
            <View style={styles.titles}>
                {title ? (
                    <Text role='heading' variant={leading ? 'subheading' : 'heading'} numberOfLines={1}>
                        {title}
                    </Text>
                ) : null}
                <TextSlot content={subtitle} variant='small' color='textSecondary' numberOfLines={1} />
                {children}
            </View>
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
    );
}
