import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from 'Assets/theme';
import { Badge } from 'UI/Components';
import { Gradient, GradientBorder, Text, Touchable } from 'UI/Primitives';
import { formatLanguages } from 'Utils/languages';
import { formatCount } from 'Utils/numbers';
import { PlayerTags } from '../AgentTag';
import { Avatar, getAvatarRadius } from '../Avatar';
import { Flag } from '../Flag';
import { ProfileBanner } from '../ProfileBanner';
import { AVATAR_RING_INSET, styles } from './styles';

const AVATAR_SIZE = 76;
/** Points below the status bar. */
const BANNER_HEIGHT = 150;
const AVATAR_OFFSET = 96;
/** A longer handle needs a smaller type to fit beside the avatar. */
const MAX_TITLE_HANDLE_LENGTH = 12;
/** Blends the banner's dark lower edge into the screen's glows. */
const BANNER_SHADOW_GRADIENT = {
    angle: 180,
    stops: [{ color: colors.background }, { color: colors.background, opacity: 0 }]
};

function FollowCount({ userId, direction, count }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <Touchable
            role='button'
            onPress={() => navigation.navigate('FollowList', { userId, direction })}
            style={styles.followCount}
        >
            <Text variant='strong'>{formatCount(count)}</Text>
            <Text variant='small' color='textSecondary'>
                {t(`profile.followCounts.${direction}`, { count: count ?? 0 })}
            </Text>
        </Touchable>
    );
}

export function ProfileIdentity({ user, counts, topInset, action }) {
    const { t } = useTranslation();

    return (
        <View style={{ paddingTop: topInset + AVATAR_OFFSET }}>
            <ProfileBanner hasFade banner={user.banner} style={[styles.banner, { height: topInset + BANNER_HEIGHT }]} />
            <View style={[styles.bannerShadow, { top: topInset + BANNER_HEIGHT }]}>
                <Gradient gradient={BANNER_SHADOW_GRADIENT} />
            </View>
            <View style={styles.identity}>
                <View style={styles.avatarRing}>
                    <Avatar user={user} size={AVATAR_SIZE} />
                    <GradientBorder width={2} radius={getAvatarRadius(AVATAR_SIZE) + AVATAR_RING_INSET} />
                </View>
                <View style={styles.names}>
                    <View style={styles.handleRow}>
                        <Text
                            role='heading'
                            variant={user.handle.length > MAX_TITLE_HANDLE_LENGTH ? 'subheading' : 'title'}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            style={styles.shrinkingText}
                        >
                            {user.handle}
                        </Text>
                        {user.is_pro ? <Badge label={t('posts.pro')} /> : null}
                    </View>
                    <View style={styles.nameRow}>
                        <Flag country={user.country} />
                        <Text variant='small' color='textSecondary' numberOfLines={2} style={styles.shrinkingText}>
                            {[user.country, user.region, formatLanguages(user.languages)].join(' · ')}
                        </Text>
                    </View>
                </View>
                {action}
            </View>
            {user.bio ? <Text style={styles.detail}>{user.bio}</Text> : null}
            <PlayerTags agents={user.main_agents} playstyle={user.playstyle} style={styles.detail} />
            <View style={styles.followCounts}>
                <FollowCount userId={user.id} direction='followers' count={counts?.follower_count} />
                <FollowCount userId={user.id} direction='following' count={counts?.following_count} />
            </View>
        </View>
    );
}
