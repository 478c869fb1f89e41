import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

/**
 * @typedef {object} SheetAction
 * @property {string} label
 * @property {() => void} onPress
 * @property {string} [subtitle]
 * @property {import('react').ComponentType} [icon]
 * @property {boolean} [isDestructive]
 * @property {boolean} [disabled]
 */

/**
 * A menu of buttons. A press calls `onClose` and then the action, which may open another sheet.
 *
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose
 * @param {string} [props.title] Without one, the sheet ends with a Cancel button.
 * @param {(SheetAction | false | null)[]} props.actions False and null entries are skipped.
 */
export function ActionSheet({ isOpen, onClose, title, actions }) {
    const { t } = useTranslation();

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={title}
            footer={title ? null : <Button variant='tonal' label={t('controls.cancel')} onPress={onClose} />}
        >
            <ListGroup variant='inactive'>
                {actions.filter(Boolean).map(({ label, onPress, subtitle, icon, isDestructive, disabled }) => (
                    <ListRow
                        key={label}
                        title={label}
                        subtitle={subtitle}
                        icon={icon}
                        isDestructive={isDestructive}
                        disabled={disabled}
                        hasChevron={false}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    />
                ))}
            </ListGroup>
        </Sheet>
    );
}
