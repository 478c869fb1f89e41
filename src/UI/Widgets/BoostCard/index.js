import { BoltIcon } from '@solar-icons/react-native/bold/bolt';
import { useTranslation } from 'react-i18next';

import { BOOST_PRODUCT, useBillingStatus, useOpenPurchases } from 'Queries/billing';
import { useCurrentUser } from 'Queries/currentUser';
import { Button, ListRow } from 'UI/Components';
import { Card, Text } from 'UI/Primitives';
import { formatDuration } from 'Utils/time';
import { Countdown } from '../Countdown';

// Shown until the status has loaded. The server still checks the checkout.
const DEFAULT_BOOST = { state: 'available', state_ends_at: null, gained_hours: 24 };
// A banned player is not in Find Duo, even during a boost.
const BANNED_BOOST = { state: 'banned', state_ends_at: null, gained_hours: 0 };
const MUTED_STATES = ['cooldown', 'banned'];

/**
 * The user's boost: its time left or cooldown, and a button while a purchase would add time.
 * Other props go to that Button.
 *
 * @param {object} props
 * @param {string} [props.price] Makes it the offer on the purchase screen, with the price as the button's label.
 * @param {() => void} props.onPress
 */
export function BoostCard({ price, ...buttonProps }) {
    const { t } = useTranslation();
    const { data, refetch } = useBillingStatus();
    const isWaitingForPayment = useOpenPurchases().some(({ product }) => product === BOOST_PRODUCT);
    const isBanned = useCurrentUser().is_banned;
    const {
        state,
        state_ends_at: stateEndsAt,
        gained_hours: gainedHours
    } = isBanned ? BANNED_BOOST : (data?.boost ?? DEFAULT_BOOST);
    const isActive = state === 'active';
    const canPurchase = gainedHours > 0 && !isWaitingForPayment;
    const action = isActive ? 'extend' : 'boost';
    const wording = price && state === 'available' ? 'offer' : state;

    function getDetail() {
        if (isWaitingForPayment) {
            return t('boost.waiting');
        }
        if (!stateEndsAt) {
            return t(`boost.${wording}.subtitle`);
        }
        return canPurchase ? t('boost.gainedHours', { count: gainedHours }) : null;
    }

    const detail = getDetail();
    const subtitle = (
        <>
            {stateEndsAt ? (
                <Countdown
                    variant='small'
                    color={isActive ? 'cyan' : 'textSecondary'}
                    endsAt={stateEndsAt}
                    format={formatDuration}
                    formatLabel={(time) => t(`boost.${state}.subtitle`, { time })}
                    onExpire={() => refetch()}
                />
            ) : null}
            {detail ? (
                <Text variant='small' color='textSecondary'>
                    {detail}
                </Text>
            ) : null}
        </>
    );

    return (
        <Card variant={isActive ? 'accent' : 'default'} padding={0}>
            <ListRow
                icon={BoltIcon}
                iconColor={MUTED_STATES.includes(state) ? 'textMuted' : 'warning'}
                title={t(`boost.${wording}.title`)}
                subtitle={subtitle}
                trailing={
                    canPurchase ? (
                        <Button
                            isCompact
                            variant={price || isActive ? 'outline' : 'primary'}
                            label={price ?? t(`boost.actions.${action}`)}
                            aria-label={t(`boost.${price ? 'pricedActions' : 'actions'}.${action}`, { price })}
                            {...buttonProps}
                        />
                    ) : null
                }
            />
        </Card>
    );
}
