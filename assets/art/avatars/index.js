import { CatAvatar } from './CatAvatar';
import { FoxAvatar } from './FoxAvatar';
import { GogglesAvatar } from './GogglesAvatar';
import { HoodAvatar } from './HoodAvatar';
import { HornsAvatar } from './HornsAvatar';
import { KnightAvatar } from './KnightAvatar';
import { RobotAvatar } from './RobotAvatar';
import { VisorAvatar } from './VisorAvatar';

/** Avatars by preset id, 64 x 64. */
export const AVATAR_ART = {
    hood: HoodAvatar,
    goggles: GogglesAvatar,
    fox: FoxAvatar,
    robot: RobotAvatar,
    horns: HornsAvatar,
    knight: KnightAvatar,
    visor: VisorAvatar,
    cat: CatAvatar
};
