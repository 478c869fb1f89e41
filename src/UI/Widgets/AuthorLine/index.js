import { MenuDotsIcon } from '@solar-icons/react-native/bold/menu-dots';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, IconButton } from 'UI/Components';
import { Text, Touchable } from 'UI/Primitives';
import { formatTier } from 'Utils/ranks';
import { formatShortAge } from 'Utils/time';
import { Avatar } from '../Avatar';
import { RelativeTime } from '../RelativeTime';
import { styles } from './styles';
import { useOpenProfile } from './useOpenProfile';

/**
 * The top of a post or comment: its author, who links to their profile, its age and its menu button.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['UserSummary']} props.author
 * @param {string} props.createdAt
 * @param {number} props.avatarSize
 * @param {string} props.menuLabel
 * @param {() => void} props.onOpenMenu
 */
export function AuthorLine({ author, createdAt, avatarSize, menuLabel, onOpenMenu }) {
    const { t } = useTranslation();
    const openProfile = useOpenProfile();

    return (
        <View style={styles.line}>
            <Touchable role='button' hasScale={false} onPress={() => openProfile(author.id)} style={styles.author}>
                <Avatar user={author} size={avatarSize} />
                <View style={styles.texts}>
                    <View style={styles.name}>
                        <Text variant='strong' numberOfLines={1} style={styles.texts}>
                            {author.handle}
                        </Text>
                        {author.is_pro ? <Badge label={t('posts.pro')} /> : null}
                    </View>
                    <RelativeTime
                        date={createdAt}
                        format={formatShortAge}
                        formatLabel={(age) => t('posts.rankAndAge', { rank: formatTier(author.rank_tier), age })}
                    />
                </View>
            </Touchable>
            <IconButton
                icon={MenuDotsIcon}
                iconSize={20}
                color='textMuted'
                label={menuLabel}
                onPress={onOpenMenu}
                style={styles.menuButton}
            />
        </View>
    );
}
