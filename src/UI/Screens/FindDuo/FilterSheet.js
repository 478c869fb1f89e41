import { useTranslation } from 'react-i18next';

import { usePlayerCount } from 'Queries/players';
import { Button, ListGroup, Sheet } from 'UI/Components';
import { DuoListingRow } from 'UI/Widgets';

import { buildCountOptions, countActiveSections, resetSections, SECTION_NAMES } from './filters';
import { FILTER_SECTIONS } from './FilterSections';

function ApplyButton({ draft, onPress }) {
    const { t } = useTranslation();
    const { data: playerCount } = usePlayerCount(draft);
    const label = playerCount
        ? t('findDuo.filters.showCount', buildCountOptions(playerCount))
        : t('findDuo.filters.show');
    return <Button label={label} onPress={onPress} />;
}

/**
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {string[]} props.sectionNames
 * @param {import('Queries/players').PlayerFilters} props.draft
 * @param {(changes: import('Queries/players').PlayerFilters) => void} props.onChange
 * @param {() => void} props.onApply
 * @param {() => void} props.onClose Discards the draft.
 */
export function FilterSheet({ isOpen, sectionNames, draft, onChange, onApply, onClose }) {
    const { t } = useTranslation();
    const resetButton = (
        <Button
            isCompact
            variant='text'
            label={t('findDuo.filters.reset')}
            onPress={() => onChange(resetSections(draft, sectionNames))}
        />
    );

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={t('findDuo.filters.title')}
            trailing={countActiveSections(draft, sectionNames) > 0 ? resetButton : undefined}
            footer={<ApplyButton draft={draft} onPress={onApply} />}
        >
            {sectionNames.map((sectionName) => {
                const Section = FILTER_SECTIONS[sectionName];
                return <Section key={sectionName} draft={draft} onChange={onChange} />;
            })}
            {sectionNames.length === SECTION_NAMES.length ? (
                <ListGroup>
                    <DuoListingRow />
                </ListGroup>
            ) : null}
        </Sheet>
    );
}
