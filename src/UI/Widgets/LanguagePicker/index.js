import { AddIcon } from '@solar-icons/react-native/outline/add';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMON_LANGUAGES } from 'Constants/profile';
import { Chip, ChipGroup, OptionSheet } from 'UI/Components';
import { getEnglishLanguageName, getLanguageName, listLanguageCodes } from 'Utils/languages';

const SUGGESTED_LANGUAGES = COMMON_LANGUAGES.slice(0, 3);

function buildLanguageOption(code) {
    const label = getLanguageName(code);
    const englishName = getEnglishLanguageName(code);
    return { value: code, label, subtitle: englishName === label ? undefined : englishName };
}

/** Returns every language as an option for `OptionSheet`. */
export function listLanguageOptions() {
    return listLanguageCodes().map(buildLanguageOption);
}

/**
 * Chips for a few common languages and the selected ones, with a More chip that opens the full list.
 *
 * @param {object} props
 * @param {string[] | string | null} props.value ISO 639-1 codes: an array when `isMultiple`.
 * @param {(value: string[] | string | null) => void} props.onChange
 * @param {string} props.label The group's accessible name and the sheet's title. Show it with a `FieldLabel`.
 * @param {boolean} [props.isMultiple]
 * @param {number} [props.maxCount] With `isMultiple`, disables the other languages at this count.
 * @param {boolean} [props.isClearable] Without `isMultiple`, pressing the selected chip gives null.
 */
export function LanguagePicker({ value, onChange, label, isMultiple, maxCount, isClearable }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const chipCodes = [...new Set([SUGGESTED_LANGUAGES, value ?? []].flat())];
    const selection = { value, onChange, isMultiple, maxCount };

    return (
        <>
            <ChipGroup
                label={label}
                options={chipCodes.map(buildLanguageOption)}
                isClearable={isClearable}
                {...selection}
            >
                <Chip
                    icon={AddIcon}
                    label={t('languagePicker.more')}
                    aria-label={t('languagePicker.moreLanguages')}
                    onPress={() => setIsOpen(true)}
                />
            </ChipGroup>
            <OptionSheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={label}
                searchPlaceholder={t('languagePicker.search')}
                options={isOpen ? listLanguageOptions() : []}
                {...selection}
            />
        </>
    );
}
