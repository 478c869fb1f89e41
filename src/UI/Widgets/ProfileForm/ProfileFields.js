import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_AGENT_COUNT, MAX_LANGUAGE_COUNT, PLAYSTYLES, REGIONS } from 'Constants/profile';
import { ChipGroup, FieldError, FieldLabel, OptionSheet, SelectField } from 'UI/Components';
import { formatPlaystyle, formatRegion } from 'Utils/game';
import { AgentPicker } from '../AgentPicker';
import { CountryField } from '../CountryField';
import { LanguagePicker } from '../LanguagePicker';
import { styles } from './styles';

function RegionField({ value, onChange, error }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <SelectField
                label={t('profileForm.region')}
                placeholder={t('profileForm.regionPlaceholder')}
                value={value}
                error={error}
                style={styles.region}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={t('profileForm.regionTitle')}
                options={REGIONS.map((region) => ({
                    value: region,
                    label: t('profileForm.regionOption', { region, name: formatRegion(region) })
                }))}
                value={value}
                onChange={onChange}
            />
        </>
    );
}

/**
 * The fields that Find Duo searches: country, region, languages, main agents and playstyle.
 *
 * @param {{ form: import('./useProfileForm').ProfileForm }} props
 */
export function ProfileFields({ form }) {
    const { t } = useTranslation();
    const { values, setValue, getError } = form;
    const bindField = (name) => ({ value: values[name], onChange: (value) => setValue(name, value) });
    const agentCount = values.main_agents.length;

    return (
        <>
            <View style={styles.location}>
                <CountryField {...bindField('country')} error={getError('country')} style={styles.country} />
                <RegionField {...bindField('region')} error={getError('region')} />
            </View>
            <View style={styles.chipField}>
                <FieldLabel
                    label={t('profileForm.languages')}
                    hint={t('profileForm.upTo', { limit: MAX_LANGUAGE_COUNT })}
                />
                <LanguagePicker
                    {...bindField('languages')}
                    label={t('profileForm.languages')}
                    isMultiple
                    maxCount={MAX_LANGUAGE_COUNT}
                />
                <FieldError message={getError('languages')} />
            </View>
            <View style={styles.field}>
                <FieldLabel
                    label={t('profileForm.mainAgents')}
                    hint={t(agentCount > 0 ? 'controls.selectedCount' : 'profileForm.upTo', {
                        count: agentCount,
                        limit: MAX_AGENT_COUNT
                    })}
                />
                <AgentPicker {...bindField('main_agents')} isMultiple maxCount={MAX_AGENT_COUNT} />
            </View>
            <View style={styles.chipField}>
                <FieldLabel label={t('profileForm.playstyle')} hint={t('profileForm.pickOne')} />
                <ChipGroup
                    {...bindField('playstyle')}
                    label={t('profileForm.playstyle')}
                    options={PLAYSTYLES.map((value) => ({ value, label: formatPlaystyle(value) }))}
                />
                <FieldError message={getError('playstyle')} />
            </View>
        </>
    );
}
