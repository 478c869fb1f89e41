import { ControllerGlyph } from './ControllerGlyph';
import { DuelistGlyph } from './DuelistGlyph';
import { InitiatorGlyph } from './InitiatorGlyph';
import { SentinelGlyph } from './SentinelGlyph';

/** Glyphs by agent role. Each takes a `size`, so it can be passed to Icon. */
export const ROLE_ART = {
    duelist: DuelistGlyph,
    controller: ControllerGlyph,
    initiator: InitiatorGlyph,
    sentinel: SentinelGlyph
};
