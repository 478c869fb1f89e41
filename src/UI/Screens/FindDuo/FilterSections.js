import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLAYSTYLES, REGIONS } from 'Constants/profile';
import { useCurrentUser } from 'Queries/currentUser';
import { ChipGroup, FieldLabel, ListRow, Switch } from 'UI/Components';
import { AgentPicker, LanguagePicker, RankRangeSlider } from 'UI/Widgets';
import { formatPlaystyle } from 'Utils/game';
import { formatTier, isRanked } from 'Utils/ranks';

import { styles } from './styles';

function RankSection({ draft, onChange }) {
    return (
        <RankRangeSlider
            minTier={draft.min_tier}
            maxTier={draft.max_tier}
            onChange={({ minTier, maxTier }) => onChange({ min_tier: minTier, max_tier: maxTier })}
        />
    );
}

function QueueSection({ draft, onChange }) {
    const { t } = useTranslation();
    const tier = useCurrentUser().profile.rank_tier;
    const label = t('findDuo.filters.queue');

    return (
        <ListRow
            title={label}
            subtitle={t('findDuo.filters.queueHint', {
                rank: formatTier(tier),
                context: isRanked(tier) ? undefined : 'unranked'
            })}
            trailing={
                <Switch
                    label={label}
                    value={draft.can_queue_with_me}
                    onValueChange={(value) => onChange({ can_queue_with_me: value })}
                />
            }
            style={styles.flushRow}
        />
    );
}

/** Labels a `picker` that edits the query parameter `name`. Other props go to the picker. */
function ChoiceSection({ name, picker: Picker, draft, onChange, ...pickerProps }) {
    const { t } = useTranslation();
    const label = t(`findDuo.filters.${name}`);

    return (
        <View style={styles.filterSection}>
            <FieldLabel label={label} hint={draft[name] === null ? t('findDuo.filters.any') : undefined} />
            <Picker
                isClearable
                label={label}
                value={draft[name]}
                onChange={(value) => onChange({ [name]: value })}
                {...pickerProps}
            />
        </View>
    );
}

const listPlaystyleOptions = () => PLAYSTYLES.map((value) => ({ value, label: formatPlaystyle(value) }));
const REGION_OPTIONS = REGIONS.map((value) => ({ value, label: value }));

/** By section name. Each takes the `draft` filters and an `onChange` that receives the changed parameters. */
export const FILTER_SECTIONS = {
    rank: RankSection,
    queue: QueueSection,
    agent: (props) => <ChoiceSection name='agent' picker={AgentPicker} {...props} />,
    playstyle: (props) => (
        <ChoiceSection name='playstyle' picker={ChipGroup} options={listPlaystyleOptions()} {...props} />
    ),
    region: (props) => <ChoiceSection name='region' picker={ChipGroup} options={REGION_OPTIONS} {...props} />,
    language: (props) => <ChoiceSection name='language' picker={LanguagePicker} {...props} />
};
