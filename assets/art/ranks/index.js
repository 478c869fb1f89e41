import { AscendantEmblem } from './AscendantEmblem';
import { BronzeEmblem } from './BronzeEmblem';
import { DiamondEmblem } from './DiamondEmblem';
import { GoldEmblem } from './GoldEmblem';
import { ImmortalEmblem } from './ImmortalEmblem';
import { IronEmblem } from './IronEmblem';
import { PlatinumEmblem } from './PlatinumEmblem';
import { RadiantEmblem } from './RadiantEmblem';
import { SilverEmblem } from './SilverEmblem';
import { UnrankedEmblem } from './UnrankedEmblem';

/** Emblems by rank id, 72 x 72. A rank with divisions draws its `children` in the same coordinates. */
export const RANK_ART = {
    unranked: UnrankedEmblem,
    iron: IronEmblem,
    bronze: BronzeEmblem,
    silver: SilverEmblem,
    gold: GoldEmblem,
    platinum: PlatinumEmblem,
    diamond: DiamondEmblem,
    ascendant: AscendantEmblem,
    immortal: ImmortalEmblem,
    radiant: RadiantEmblem
};
