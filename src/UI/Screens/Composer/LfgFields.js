import { AddIcon } from '@solar-icons/react-native/outline/add';
import { AltArrowDownIcon } from '@solar-icons/react-native/outline/alt-arrow-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AGENTS } from 'Constants/agents';
import { MAX_AGENT_COUNT } from 'Constants/profile';
import { PARTY_QUEUES } from 'Constants/queues';
import { useCurrentUser } from 'Queries/currentUser';
import { Chip, ChipGroup, FieldLabel, OptionSheet, SegmentedControl } from 'UI/Components';
import { Divider, Icon, Text, Touchable } from 'UI/Primitives';
import { AgentGlyph } from 'UI/Widgets';
import { formatQueue } from 'Utils/game';

import { styles } from './styles';

const PARTY_SIZES = ['duo', 'trio', 'five'];

function buildAgentOption(agent) {
    return { value: agent, label: agent, leading: <AgentGlyph agent={agent} size={16} /> };
}

export function LfgFields({ lfg, onChange }) {
    const { t } = useTranslation();
    const { profile } = useCurrentUser();
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const agentSelection = {
        isMultiple: true,
        maxCount: MAX_AGENT_COUNT,
        value: lfg.agents,
        onChange: (agents) => onChange({ agents })
    };

    return (
        <>
            <Divider style={styles.lfgDivider} />
            <View style={styles.field}>
                <FieldLabel label={t('composer.lfg.lookingFor')} />
                <SegmentedControl
                    label={t('composer.lfg.lookingFor')}
                    options={PARTY_SIZES.map((value) => ({ value, label: t(`composer.lfg.partySizes.${value}`) }))}
                    value={lfg.looking_for}
                    onChange={(partySize) => onChange({ looking_for: partySize })}
                />
            </View>
            <View style={styles.field}>
                <FieldLabel label={t('composer.lfg.agents')} />
                <ChipGroup
                    {...agentSelection}
                    label={t('composer.lfg.agents')}
                    options={[...new Set([...profile.main_agents, ...lfg.agents])].map(buildAgentOption)}
                >
                    <Chip
                        icon={AddIcon}
                        aria-label={t('composer.lfg.moreAgents')}
                        onPress={() => setOpenSheet('agents')}
                    />
                </ChipGroup>
            </View>
            <Touchable
                role='button'
                aria-label={t('composer.lfg.modeLabel', { mode: formatQueue(lfg.mode) })}
                hasScale={false}
                onPress={() => setOpenSheet('mode')}
                style={[styles.spreadRow, styles.modeRow]}
            >
                <Text variant='label'>{t('composer.lfg.mode')}</Text>
                <View style={styles.inlineRow}>
                    <Text variant='label' color='link'>
                        {formatQueue(lfg.mode)}
                    </Text>
                    <Icon icon={AltArrowDownIcon} size={16} color='link' />
                </View>
            </Touchable>
            <OptionSheet
                {...agentSelection}
                isOpen={openSheet === 'agents'}
                onClose={closeSheet}
                title={t('composer.lfg.agents')}
                options={AGENTS.map(({ name }) => buildAgentOption(name))}
            />
            <OptionSheet
                isOpen={openSheet === 'mode'}
                onClose={closeSheet}
                title={t('composer.lfg.mode')}
                options={PARTY_QUEUES.map((value) => ({ value, label: formatQueue(value) }))}
                value={lfg.mode}
                onChange={(mode) => onChange({ mode })}
            />
        </>
    );
}
