import { View } from 'react-native';

import { motion } from 'Assets/theme';
import { FadeIn } from 'UI/Primitives';
import { getBadgePercent } from 'Utils/store';
import { OfferCard } from '../OfferCard';
import { styles } from './styles';

function splitIntoRows(offers, columnCount) {
    return Array.from({ length: Math.ceil(offers.length / columnCount) }, (_row, rowIndex) =>
        Array.from({ length: columnCount }, (_cell, columnIndex) => rowIndex * columnCount + columnIndex)
    );
}

/**
 * Offer cards in equal columns. Other props go to each `OfferCard`.
 *
 * @param {object} props
 * @param {import('Queries/store').Offer[]} props.offers
 * @param {number} [props.columnCount] Defaults to 2.
 * @param {boolean} [props.isStaggered] Reveals the cards one after another.
 */
export function OfferGrid({ offers, columnCount = 2, isStaggered = false, ...cardProps }) {
    const Cell = isStaggered ? StaggeredCell : PlainCell;
    const hasBadgeSpace = offers.some(({ price }) => getBadgePercent(price));

    return splitIntoRows(offers, columnCount).map((offerIndexes) => (
        <View key={offerIndexes[0]} style={styles.row}>
            {offerIndexes.map((index) => (
                <Cell key={index} index={index}>
                    {offers[index] ? (
                        <OfferCard
                            key={offers[index].item.id}
                            offer={offers[index]}
                            hasBadgeSpace={hasBadgeSpace}
                            {...cardProps}
                        />
                    ) : null}
                </Cell>
            ))}
        </View>
    ));
}

function PlainCell({ children }) {
    return <View style={styles.cell}>{children}</View>;
}

function StaggeredCell({ index, children }) {
    const { delay, duration, rise } = motion.stagger;
    return (
        <FadeIn delay={index * delay} duration={duration} rise={rise} style={styles.cell}>
            {children}
        </FadeIn>
    );
}
