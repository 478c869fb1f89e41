import { useTranslation } from 'react-i18next';

import { Text } from 'UI/Primitives';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { OptionList } from './OptionList';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

/**
 * @template Value
 * @typedef {object} Option
 * @property {Value} value
 * @property {string} label
 * @property {string} [subtitle]
 * @property {string} [keywords] More text that the search matches, such as a country code.
 * @property {import('react').ReactNode} [leading]
 */

/**
 * A sheet of choices with the role `radio`, or `checkbox` when `isMultiple`. A single choice closes it.
 * The list is virtualized, and its search ignores case and accents.
 *
 * @template Value
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {Option<Value>[]} props.options For "Any", include an option whose value is null.
 * @param {Value | Value[] | null} props.value An array when `isMultiple`.
 * @param {(value: Value | Value[]) => void} props.onChange Called on every press.
 * @param {boolean} [props.isMultiple] Adds a Done button.
 * @param {number} [props.maxCount] With `isMultiple`, disables the other options at this count.
 * @param {boolean} [props.isSearchable] Defaults to true above 12 options.
 * @param {string} [props.searchPlaceholder]
 * @param {import('react').ReactNode} [props.footer] Replaces the default footer.
 */
export function OptionSheet({
    isOpen,
    onClose,
    title,
    options,
    value,
    onChange,
    isMultiple = false,
    maxCount,
    isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH,
    searchPlaceholder,
    footer
}) {
    const { t } = useTranslation();

    function handleChange(nextValue) {
        onChange(nextValue);
        if (!isMultiple) {
            onClose();
        }
    }

    const defaultFooter = isMultiple ? (
        <>
            {maxCount ? (
                <Text variant='caption' color='textMuted' align='center'>
                    {t('controls.selectedCount', { count: value.length, limit: maxCount })}
                </Text>
            ) : null}
            <Button label={t('controls.done')} onPress={onClose} />
        </>
    ) : null;

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={title}
            isScrollable={false}
            isFullHeight={isSearchable}
            footer={footer ?? defaultFooter}
        >
            <OptionList
                options={options}
                selection={{ value, isMultiple, maxCount }}
                onChange={handleChange}
                isSearchable={isSearchable}
                searchPlaceholder={searchPlaceholder}
            />
        </Sheet>
    );
}
