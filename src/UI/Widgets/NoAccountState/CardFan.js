import { View } from 'react-native';

import { CarbineAurora, RifleEmber, SniperGlacier } from 'Assets/art/weapons';
import { Card, Glow } from 'UI/Primitives';
import { LinkBadge } from '../LinkBadge';
import { RankEmblem } from '../RankEmblem';
import { styles } from './styles';

const WEAPON_SIZE = { width: 128, height: 60 };
const EMBLEM_SIZE = 72;

const renderWeapon = (Weapon) => (
    <View style={styles.weapon}>
        <Weapon {...WEAPON_SIZE} />
    </View>
);
const renderEmblem = (tier) => <RankEmblem tier={tier} size={EMBLEM_SIZE} hasPips={false} />;

// In drawing order, so that the center card is on top.
const CARDS = [
    { position: 'left', store: renderWeapon(RifleEmber), stats: renderEmblem(12) },
    { position: 'right', store: renderWeapon(SniperGlacier), stats: renderEmblem(21) },
    { position: 'center', store: renderWeapon(CarbineAurora), stats: renderEmblem(18) }
];

/**
 * @param {object} props
 * @param {'store' | 'stats'} props.art
 */
export function CardFan({ art }) {
    return (
        <View aria-hidden style={styles.fan}>
            <Glow size={340} color='pink' opacity={0.22} />
            {CARDS.map((card) => (
                <Card key={card.position} style={[styles.card, styles[card.position]]}>
                    <View style={styles.art}>{card[art]}</View>
                    <View style={styles.line} />
                    <View style={[styles.line, styles.shortLine]} />
                </Card>
            ))}
            <View style={styles.badge}>
                <LinkBadge size={52} />
            </View>
        </View>
    );
}
