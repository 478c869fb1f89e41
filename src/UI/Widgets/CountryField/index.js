import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, SelectField } from 'UI/Components';
import { getCountryName, listCountryCodes, listCountryNames } from 'Utils/countries';
import { Flag } from '../Flag';

function buildCountryOption(code) {
    const [label, ...otherNames] = listCountryNames(code);
    return {
        value: code,
        label,
        keywords: [code, ...otherNames].join(' '),
        leading: <Flag country={code} width={24} />
    };
}

/**
 * A field that opens a searchable list of countries.
 *
 * @param {object} props
 * @param {string | null} props.value ISO 3166 alpha-2, upper case.
 * @param {(country: string) => void} props.onChange
 * @param {string | false} [props.error]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function CountryField({ value, onChange, error, style }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const options = useMemo(() => (isOpen ? listCountryCodes().map(buildCountryOption) : []), [isOpen]);

    return (
        <>
            <SelectField
                label={t('countryField.label')}
                placeholder={t('countryField.placeholder')}
                value={value ? getCountryName(value) : undefined}
                leading={<Flag country={value} />}
                error={error}
                style={style}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={t('countryField.label')}
                searchPlaceholder={t('countryField.search')}
                options={options}
                value={value}
                onChange={onChange}
            />
        </>
    );
}
