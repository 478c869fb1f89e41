import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from 'UI/Components';
import { Card, Icon, Text, Touchable } from 'UI/Primitives';
import { styles } from './styles';

const MONTHS_PER_YEAR = 12;

function formatMonthlyPrice({ price, currencyCode }) {
    return new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode }).format(
        price / MONTHS_PER_YEAR
    );
}

/** Rounded down, so that the badge never promises more than the plan saves. */
function getSavedPercent(yearlyPlan, monthlyPlan) {
    return monthlyPlan ? Math.floor(100 - (100 * yearlyPlan.price) / (monthlyPlan.price * MONTHS_PER_YEAR)) : 0;
}

function PlanCard({ plan, monthlyPlan, isSelected, onPress }) {
    const { t } = useTranslation();
    const isYearly = plan.product === 'pro_year';
    const name = t(`pro.plans.${plan.product}.name`);
    const detail = t(`pro.plans.${plan.product}.detail`, { price: isYearly && formatMonthlyPrice(plan) });
    const savedPercent = isYearly ? getSavedPercent(plan, monthlyPlan) : 0;
    const saving = savedPercent > 0 && t('pro.save', { percent: savedPercent });

    return (
        <Touchable
            role='radio'
            aria-checked={isSelected}
            aria-label={[name, plan.displayPrice, detail, saving].filter(Boolean).join(', ')}
            onPress={onPress}
            style={styles.plan}
        >
            <Card variant={isSelected ? 'accent' : 'default'} borderWidth={isSelected ? 2 : 1} style={styles.planCard}>
                <View style={styles.planHeader}>
                    <Text variant='strong' style={styles.planName}>
                        {name}
                    </Text>
                    {isSelected ? (
                        <Icon icon={CheckCircleIcon} size={22} color='cyan' />
                    ) : (
                        <View style={styles.radio} />
                    )}
                </View>
                <Text variant='title' numberOfLines={1} adjustsFontSizeToFit>
                    {plan.displayPrice}
                </Text>
                <Text variant='caption' color='textSecondary'>
                    {detail}
                </Text>
            </Card>
            {saving ? <Badge label={saving} style={styles.saving} /> : null}
        </Touchable>
    );
}

/**
 * @param {object} props
 * @param {import('Services/interfaces').Plan[]} props.plans
 * @param {import('Services/interfaces').Product} props.value
 * @param {(product: import('Services/interfaces').Product) => void} props.onChange
 */
export function PlanPicker({ plans, value, onChange }) {
    const { t } = useTranslation();
    const monthlyPlan = plans.find(({ product }) => product === 'pro_month');

    return (
        <View role='radiogroup' aria-label={t('pro.plansLabel')} style={styles.plans}>
            {plans.map((plan) => (
                <PlanCard
                    key={plan.product}
                    plan={plan}
                    monthlyPlan={monthlyPlan}
                    isSelected={plan.product === value}
                    onPress={() => onChange(plan.product)}
                />
            ))}
        </View>
    );
}
