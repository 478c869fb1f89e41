import { UsersGroupRoundedIcon } from '@solar-icons/react-native/bold/users-group-rounded';
import { EyeIcon } from '@solar-icons/react-native/outline/eye';
import { LockKeyholeMinimalisticIcon } from '@solar-icons/react-native/outline/lock-keyhole-minimalistic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from 'Queries/currentUser';
import { IconTile, SectionTitle, Switch } from 'UI/Components';
import { Card, Icon, Text } from 'UI/Primitives';
import { LfgCard } from 'UI/Widgets';

import { LfgFields } from './LfgFields';
import { styles } from './styles';

function LfgPreview({ lfg }) {
    const { t } = useTranslation();
    const { profile } = useCurrentUser();

    return (
        <View style={styles.preview}>
            <SectionTitle
                title={t('composer.lfg.preview')}
                trailing={
                    <View style={styles.inlineRow}>
                        <Icon icon={EyeIcon} size={14} color='textMuted' />
                        <Text variant='caption' color='textMuted' style={styles.shrinkingText}>
                            {t('composer.lfg.previewHint')}
                        </Text>
                    </View>
                }
            />
            <LfgCard lfg={{ ...lfg, rank_tier: profile.rank_tier, country: profile.country }} />
            <View style={styles.note}>
                <Icon icon={LockKeyholeMinimalisticIcon} size={16} color='textMuted' />
                <Text variant='small' color='textMuted' style={styles.shrinkingText}>
                    {t('composer.lfg.locked')}
                </Text>
            </View>
        </View>
    );
}

export function LfgSection({ isOn, lfg, onToggle, onChange }) {
    const { t } = useTranslation();

    return (
        <>
            <Card style={isOn && styles.openLfgCard}>
                <View style={styles.lfgHeader}>
                    <IconTile icon={UsersGroupRoundedIcon} color='cyan' />
                    <View style={styles.textColumn}>
                        <Text variant='strong'>{t('composer.lfg.title')}</Text>
                        <Text variant='small' color='textSecondary'>
                            {t('composer.lfg.subtitle')}
                        </Text>
                    </View>
                    <Switch label={t('composer.lfg.title')} value={isOn} onValueChange={onToggle} />
                </View>
                {isOn ? <LfgFields lfg={lfg} onChange={onChange} /> : null}
            </Card>
            {isOn ? <LfgPreview lfg={lfg} /> : null}
        </>
    );
}
