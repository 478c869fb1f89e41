import { MagnifierIcon } from '@solar-icons/react-native/outline/magnifier';
import { Tuning4Icon } from '@solar-icons/react-native/outline/tuning-4';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, CountBadge, ScrollRow } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { RankEmblem } from 'UI/Widgets';
import { formatPlaystyle } from 'Utils/game';
import { getLanguageName } from 'Utils/languages';
import { formatRankRange, getRank } from 'Utils/ranks';

import { countActiveSections, isSectionActive, SECTION_NAMES } from './filters';
import { styles } from './styles';

const VALUE_FORMATTERS = {
    rank: (filters) => formatRankRange(filters.min_tier, filters.max_tier),
    region: (filters) => filters.region,
    language: (filters) => getLanguageName(filters.language),
    agent: (filters) => filters.agent,
    playstyle: (filters) => formatPlaystyle(filters.playstyle)
};

function RankRangeEmblems({ minTier, maxTier }) {
    return (
        <View style={styles.inlineRow}>
            <RankEmblem tier={minTier} size={24} hasPips={false} />
            {getRank(minTier) === getRank(maxTier) ? null : (
                <>
                    <Text variant='label'>–</Text>
                    <RankEmblem tier={maxTier} size={24} hasPips={false} />
                </>
            )}
        </View>
    );
}

function SectionChip({ sectionName, filters, onPress }) {
    const { t } = useTranslation();
    const label = t(`findDuo.filters.${sectionName}`);
    if (!isSectionActive(filters, sectionName)) {
        return <Chip isDropdown label={label} onPress={onPress} />;
    }
    const value = VALUE_FORMATTERS[sectionName](filters);
    const content =
        sectionName === 'rank'
            ? { leading: <RankRangeEmblems minTier={filters.min_tier} maxTier={filters.max_tier} /> }
            : { label: value };
    return (
        <Chip
            isDropdown
            isSelected
            aria-label={t('controls.labelWithValue', { label, value })}
            onPress={onPress}
            {...content}
        />
    );
}

/**
 * @param {object} props
 * @param {import('Queries/players').PlayerFilters} props.filters
 * @param {(filters: import('Queries/players').PlayerFilters) => void} props.onChange
 * @param {(sectionNames: string[]) => void} props.onOpenSheet
 * @param {() => void} props.onSearch
 */
export function FilterBar({ filters, onChange, onOpenSheet, onSearch }) {
    const { t } = useTranslation();
    const activeCount = countActiveSections(filters);

    return (
        <ScrollRow>
            <Chip icon={MagnifierIcon} aria-label={t('findDuo.search.placeholder')} onPress={onSearch} />
            <Chip
                icon={Tuning4Icon}
                aria-label={t('findDuo.filters.button', { count: activeCount })}
                isSelected={activeCount > 0}
                trailing={<CountBadge count={activeCount} />}
                onPress={() => onOpenSheet(SECTION_NAMES)}
            />
            {Object.keys(VALUE_FORMATTERS).map((sectionName) => (
                <SectionChip
                    key={sectionName}
                    sectionName={sectionName}
                    filters={filters}
                    onPress={() => onOpenSheet(sectionName === 'rank' ? ['rank', 'queue'] : [sectionName])}
                />
            ))}
            <Chip
                role='checkbox'
                label={t('findDuo.filters.queue')}
                isSelected={filters.can_queue_with_me}
                onPress={() => onChange({ ...filters, can_queue_with_me: !filters.can_queue_with_me })}
            />
        </ScrollRow>
    );
}
