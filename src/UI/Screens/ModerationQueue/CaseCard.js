import { useNavigation } from '@react-navigation/native';
import { EyeClosedIcon } from '@solar-icons/react-native/outline/eye-closed';
import { UserBlockIcon } from '@solar-icons/react-native/outline/user-block';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { Button, Tag } from 'UI/Components';
import { Card, Text, Touchable } from 'UI/Primitives';
import { Avatar, LfgCard, MatchCard, MediaGrid, RelativeTime } from 'UI/Widgets';
import { formatDayAndTime, formatLongAge } from 'Utils/time';
import { styles } from './styles';

const RESOLUTION_VARIANTS = { dismissed: 'tonal', hidden: 'outline', banned: 'destructive' };

function CaseHeader({ moderationCase }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { author, content, target_type: targetType } = moderationCase;
    const target = t(`moderationQueue.targets.${targetType}`);
    const hiddenLabel = t(targetType === 'room' ? 'moderationQueue.closed' : 'moderationQueue.hidden');

    return (
        <View style={styles.row}>
            <Touchable
                role='link'
                style={styles.author}
                onPress={() => navigation.navigate('PlayerProfile', { userId: author.id })}
            >
                <Avatar user={author} />
                <View style={styles.authorText}>
                    <Text variant='strong' numberOfLines={1}>
                        {author.handle}
                    </Text>
                    <RelativeTime
                        date={moderationCase.created_at}
                        format={formatLongAge}
                        formatLabel={(age) => t('moderationQueue.reportedAt', { target, age })}
                    />
                </View>
            </Touchable>
            <View style={styles.states}>
                {content.is_hidden ? <Tag icon={EyeClosedIcon} color='warning' label={hiddenLabel} /> : null}
                {moderationCase.is_author_banned ? (
                    <Tag icon={UserBlockIcon} color='error' label={t('moderationQueue.banned')} />
                ) : null}
            </View>
        </View>
    );
}

function ReportedContent({ content, targetType }) {
    const { t } = useTranslation();

    return (
        <View style={styles.content}>
            {content.text ? <Text selectable>{content.text}</Text> : null}
            {!content.text && targetType === 'user' ? (
                <Text color='textMuted'>{t('moderationQueue.noBio')}</Text>
            ) : null}
            <MediaGrid media={content.media} />
            {content.lfg ? <LfgCard lfg={content.lfg} /> : null}
            {content.match ? <MatchCard match={content.match} /> : null}
        </View>
    );
}

function ReportSummary({ reasons, notes }) {
    const { t } = useTranslation();
    const reportCount = reasons.reduce((total, reason) => total + reason.report_count, 0);

    return (
        <View style={styles.summary}>
            <View style={styles.reasons}>
                <Text variant='overline' color='textSecondary'>
                    {t('moderationQueue.reportCount', { count: reportCount })}
                </Text>
                {reasons.map(({ reason, report_count: count }) => (
                    <Tag
                        key={reason}
                        label={t('moderationQueue.reasonCount', { reason: t(`report.reasons.${reason}.title`), count })}
                    />
                ))}
            </View>
            {[...new Set(notes)].map((note) => (
                <Text key={note} variant='small' color='textSecondary' style={styles.note}>
                    {t('moderationQueue.note', { note })}
                </Text>
            ))}
        </View>
    );
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['CaseRead']} props.moderationCase
 * @param {(resolution: import('Api/schema').components['schemas']['Resolution']) => void} props.onResolve
 */
export function CaseCard({ moderationCase, onResolve }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    return (
        <Card role='article' style={styles.card}>
            <CaseHeader moderationCase={moderationCase} />
            <ReportedContent content={moderationCase.content} targetType={moderationCase.target_type} />
            <ReportSummary reasons={moderationCase.reasons} notes={moderationCase.latest_notes} />
            {moderationCase.resolution ? (
                <Text variant='label' color={moderationCase.resolution === 'dismissed' ? 'success' : 'warning'}>
                    {t(`moderationQueue.resolvedBy.${moderationCase.resolution}`, {
                        moderator: moderationCase.moderator?.handle ?? t('moderationQueue.formerModerator'),
                        time: formatDayAndTime(moderationCase.resolved_at)
                    })}
                </Text>
            ) : (
                <View style={styles.actions}>
                    {Object.entries(RESOLUTION_VARIANTS).map(([resolution, variant]) => (
                        <Button
                            key={resolution}
                            isCompact
                            variant={variant}
                            label={t(`moderationQueue.actions.${resolution}`)}
                            disabled={!isOnline}
                            onPress={() => onResolve(resolution)}
                            style={styles.action}
                        />
                    ))}
                </View>
            )}
        </Card>
    );
}
