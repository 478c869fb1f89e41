import { ControllerGlyph } from './ControllerGlyph';
import { DuelistGlyph } from './DuelistGlyph';
import { InitiatorGlyph } from './InitiatorGlyph';
import { SentinelGlyph } from './SentinelGlyph';

/** Glyphs by agent role, 24 x 24. */
export const ROLE_ART = {
    duelist: DuelistGlyph,
    controller: ControllerGlyph,
    initiator: InitiatorGlyph,
    sentinel: SentinelGlyph
};
