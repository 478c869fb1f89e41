import { DunesBanner } from './DunesBanner';
import { GlacierBanner } from './GlacierBanner';
import { SkylineBanner } from './SkylineBanner';
import { TerracesBanner } from './TerracesBanner';

/** Banners by preset id, 400 x 200. */
export const BANNER_ART = {
    terraces: TerracesBanner,
    glacier: GlacierBanner,
    dunes: DunesBanner,
    skyline: SkylineBanner
};
