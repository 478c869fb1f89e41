import { AtomIcon } from '@solar-icons/react-native/bold/atom';
import { StarCircleIcon } from '@solar-icons/react-native/bold/star-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrencyGlyph } from 'Assets/art/brand';
import { Icon, Text } from 'UI/Primitives';
import { formatNumber } from 'Utils/numbers';
import { formatPriceLabel } from 'Utils/store';
import { styles } from './styles';

const GLYPH_SIZE = 14;
const CURRENCY_GLYPHS = {
    points: <CurrencyGlyph width={GLYPH_SIZE} height={GLYPH_SIZE} />,
    credits: <Icon icon={StarCircleIcon} size={GLYPH_SIZE} color='warning' />,
    radianite: <Icon icon={AtomIcon} size={GLYPH_SIZE} color='success' />
};

/**
 * An amount with its currency, after the struck-out amount before a discount.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['Price'] | null} props.price Null shows a dash.
 * @param {string} [props.variant] The amount's text style. Defaults to `strong`.
 */
export function Price({ price, variant = 'strong' }) {
    const { t } = useTranslation();

    return (
        <View accessible role='img' aria-label={formatPriceLabel(price)} style={styles.price}>
            {price?.base_amount ? (
                <Text variant='caption' color='textMuted' style={styles.baseAmount}>
                    {formatNumber(price.base_amount)}
                </Text>
            ) : null}
            {price?.amount ? CURRENCY_GLYPHS[price.currency] : null}
            <Text variant={variant}>{price?.amount === 0 ? t('storeItem.free') : formatNumber(price?.amount)}</Text>
        </View>
    );
}
