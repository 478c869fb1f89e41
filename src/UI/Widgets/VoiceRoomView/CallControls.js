import { Logout2Icon } from '@solar-icons/react-native/outline/logout-2';
import { PhoneRoundedIcon } from '@solar-icons/react-native/outline/phone-rounded';
import { VolumeLoudIcon } from '@solar-icons/react-native/outline/volume-loud';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes, spacing } from 'Assets/theme';
import { Button, IconButton, useBottomInset } from 'UI/Components';

import { getMuteButtonProps } from '../CallStatus';
import { styles } from './styles';

/**
 * @param {object} props
 * @param {ReturnType<typeof import('Queries/call').useCall>} props.callState
 * @param {() => void} props.onLeave
 */
export function CallControls({ callState, onLeave }) {
    const { t } = useTranslation();
    const paddingBottom = Math.max(useBottomInset(), spacing.gutter);
    const { call, status, isSelfMuted, isSpeakerOn } = callState;

    return (
        <View style={[styles.controls, { paddingBottom }]}>
            <Button
                {...getMuteButtonProps(callState)}
                variant={isSelfMuted ? 'outline' : 'primary'}
                style={styles.muteButton}
            />
            <IconButton
                role='switch'
                aria-checked={isSpeakerOn}
                icon={isSpeakerOn ? VolumeLoudIcon : PhoneRoundedIcon}
                label={t('voice.speaker')}
                variant='tonal'
                size={sizes.button}
                disabled={call === null || status === 'replaced'}
                onPress={() => call.setSpeakerOn(!isSpeakerOn)}
            />
            <Button variant='destructive' icon={Logout2Icon} label={t('voice.leave')} onPress={() => onLeave()} />
        </View>
    );
}
