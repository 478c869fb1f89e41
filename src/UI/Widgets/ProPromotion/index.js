import { CrownIcon } from '@solar-icons/react-native/bold/crown';
import { useTranslation } from 'react-i18next';

import { AdCard } from '../AdCard';

/**
 * The AdSlot of a build with no ad vendor.
 *
 * @param {import('Services/interfaces').AdSlotProps} props
 */
export function ProPromotion({ placement, onOpenPro }) {
    const { t } = useTranslation();
    return (
        <AdCard
            icon={CrownIcon}
            gradient='primary'
            title={t(`ads.promotion.${placement}`)}
            sponsor={t('pro.title')}
            onOpenPro={onOpenPro}
        />
    );
}
