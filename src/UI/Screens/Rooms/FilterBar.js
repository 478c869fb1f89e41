import { AddIcon } from '@solar-icons/react-native/outline/add';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REGIONS } from 'Constants/profile';
import { RANKS } from 'Constants/ranks';
import { ROOM_TYPES } from 'Constants/rooms';
import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { Button, Chip, OptionSheet, ScrollRow, SegmentedControl } from 'UI/Components';
import { listLanguageOptions, RankEmblem } from 'UI/Widgets';
import { formatRegion } from 'Utils/game';
import { getLanguageName } from 'Utils/languages';
import { formatRank, getRank } from 'Utils/ranks';

import { styles } from './styles';

function FilterChip({ title, anyLabel, value = null, formatValue, listOptions, onChange }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const label = value === null ? anyLabel : formatValue(value);

    return (
        <>
            <Chip
                isDropdown
                isSelected={value !== null}
                label={label}
                aria-label={t('controls.labelWithValue', { label: title, value: label })}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={title}
                options={isOpen ? [{ value: null, label: anyLabel }, ...listOptions()] : []}
                value={value}
                onChange={onChange}
            />
        </>
    );
}

/**
 * @param {object} props
 * @param {object} props.filters Query parameters of the room list. An unset filter has no key.
 * @param {(filters: object) => void} props.onChange
 * @param {() => void} props.onCreate
 */
export function FilterBar({ filters, onChange, onCreate }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const ownRank = getRank(useCurrentUser().profile.rank_tier);
    const typeOptions = [
        { value: null, label: t('rooms.filters.all') },
        ...ROOM_TYPES.map((type) => ({ value: type, label: t(`rooms.types.${type}`) }))
    ];

    function changeFilters(changes) {
        onChange(Object.fromEntries(Object.entries({ ...filters, ...changes }).filter(([, value]) => value !== null)));
    }

    function listRankOptions() {
        return RANKS.map((rank) => ({
            value: rank.minTier,
            label: formatRank(rank.minTier),
            subtitle: rank === ownRank ? t('rooms.filters.ownRank') : undefined,
            leading: <RankEmblem tier={rank.minTier} size={28} hasPips={false} />
        }));
    }

    return (
        <View style={styles.filterBar}>
            <View style={styles.row}>
                <SegmentedControl
                    label={t('rooms.filters.type')}
                    options={typeOptions}
                    value={filters.type ?? null}
                    onChange={(type) => changeFilters({ type })}
                    style={styles.fill}
                />
                <Button
                    isCompact
                    variant='outline'
                    icon={AddIcon}
                    label={t('rooms.create')}
                    disabled={!isOnline}
                    onPress={onCreate}
                />
            </View>
            <ScrollRow>
                <FilterChip
                    title={t('rooms.filters.rank')}
                    anyLabel={t('game.anyRank')}
                    value={filters.min_tier}
                    formatValue={formatRank}
                    listOptions={listRankOptions}
                    onChange={(tier) =>
                        changeFilters({ min_tier: tier, max_tier: tier === null ? null : getRank(tier).maxTier })
                    }
                />
                <FilterChip
                    title={t('rooms.filters.region')}
                    anyLabel={t('rooms.filters.anyRegion')}
                    value={filters.region}
                    formatValue={String}
                    listOptions={() => REGIONS.map((region) => ({ value: region, label: formatRegion(region) }))}
                    onChange={(region) => changeFilters({ region })}
                />
                <FilterChip
                    title={t('rooms.filters.language')}
                    anyLabel={t('rooms.filters.anyLanguage')}
                    value={filters.language}
                    formatValue={getLanguageName}
                    listOptions={listLanguageOptions}
                    onChange={(language) => changeFilters({ language })}
                />
            </ScrollRow>
        </View>
    );
}
