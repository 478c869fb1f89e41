import { HeadphonesRoundIcon } from '@solar-icons/react-native/outline/headphones-round';
import { MicrophoneIcon } from '@solar-icons/react-native/outline/microphone';
import { SoundwaveIcon } from '@solar-icons/react-native/outline/soundwave';
import { UserRoundedIcon } from '@solar-icons/react-native/outline/user-rounded';
import { WiFiOffIcon } from '@solar-icons/react-native/outline/wi-fi-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MicrophoneOffIcon } from 'Assets/icons';
import { MAX_FONT_SCALE, motion } from 'Assets/theme';
import { Card, Glow, GradientBorder, Icon, Text } from 'UI/Primitives';
import { formatTier } from 'Utils/ranks';

import { Avatar } from '../Avatar';
import { RankEmblem } from '../RankEmblem';
import { RING_INSET, styles } from './styles';

const VOICE_STATES = {
    speaking: { icon: SoundwaveIcon, color: 'cyan' },
    microphoneOn: { icon: MicrophoneIcon, color: 'textSecondary' },
    muted: { icon: MicrophoneOffIcon, color: 'error', isDimmed: true },
    mutedByOwner: { icon: MicrophoneOffIcon, color: 'error', isDimmed: true },
    listenOnly: { icon: HeadphonesRoundIcon, color: 'warning' },
    disconnected: { icon: WiFiOffIcon, color: 'textMuted', isDimmed: true }
};
const SIZES = {
    regular: { avatarSize: 76, minHeight: 188 },
    compact: { avatarSize: 60, minHeight: 163 }
};
const PULSE_STYLE = {
    animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: motion.speakingRing.scale }] } },
    animationDuration: motion.speakingRing.duration / 2,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out'
};

function SpeakingRings({ avatarSize }) {
    const isMotionReduced = useReducedMotion();
    return (
        <>
            <Glow size={avatarSize * 2} color='cyan' opacity={0.28} />
            <Animated.View style={[styles.outerRing, !isMotionReduced && PULSE_STYLE]} />
            <View style={styles.ring}>
                <GradientBorder gradient='primary' radius={avatarSize / 2 + RING_INSET} width={3} />
            </View>
        </>
    );
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['UserSummary']} props.user
 * @param {keyof typeof VOICE_STATES} props.voiceState
 * @param {boolean} props.isOwner
 * @param {boolean} props.isCurrentUser The user's own tile is not a button.
 * @param {keyof typeof SIZES} props.size
 * @param {(userId: string) => void} props.onSelect
 */
export const ParticipantTile = memo(function ParticipantTile({
    user,
    voiceState,
    isOwner,
    isCurrentUser,
    size,
    onSelect
}) {
    const { t } = useTranslation();
    const { icon, color, isDimmed } = VOICE_STATES[voiceState];
    const { avatarSize, minHeight } = SIZES[size];
    const isSpeaking = voiceState === 'speaking';
    const roles = [isOwner && t('voice.member.host'), isCurrentUser && t('voice.member.you')].filter(Boolean);
    const stateLabel = t(`voice.member.${voiceState}`);

    return (
        <Card
            accessible
            aria-label={[user.handle, ...roles, formatTier(user.rank_tier), stateLabel].join(', ')}
            variant={isSpeaking ? 'accent' : 'default'}
            onPress={isCurrentUser ? undefined : () => onSelect(user.id)}
            style={[styles.tile, { minHeight }]}
        >
            <View style={styles.avatarFrame}>
                {isSpeaking ? <SpeakingRings avatarSize={avatarSize} /> : null}
                <Avatar user={user} size={avatarSize} isRound style={isDimmed && styles.dimmedAvatar} />
            </View>
            <Text variant='strong' numberOfLines={1} style={styles.handle}>
                {user.handle}
            </Text>
            <View style={styles.voiceState}>
                <Icon icon={icon} size={14} color={color} />
                <Text variant='caption' color={color} style={styles.voiceStateLabel}>
                    {stateLabel}
                </Text>
            </View>
            <Text
                variant='overline'
                color='textSecondary'
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                style={styles.role}
            >
                {roles[0]}
            </Text>
            <RankEmblem tier={user.rank_tier} size={30} style={styles.rank} />
        </Card>
    );
});

/** Completes the last row of an odd number of tiles. */
export function OpenSlotsTile({ count, size }) {
    const { avatarSize } = SIZES[size];
    const { t } = useTranslation();
    return (
        <Card variant='inactive' style={styles.tile}>
            <View style={[styles.avatarFrame, styles.emptyAvatar, { width: avatarSize, height: avatarSize }]}>
                <Icon icon={UserRoundedIcon} size={28} color='textMuted' />
            </View>
            <Text variant='small' color='textMuted' align='center' style={styles.openSlots}>
                {t('voice.openSlots', { count })}
            </Text>
        </Card>
    );
}
