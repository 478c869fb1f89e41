// Illustrations for the sign-in screen and empty states. Each takes the props of Svg and fits its width and height.
export { CarbineAurora } from './CarbineAurora';
export { CarbineBlossom } from './CarbineBlossom';
export { RifleEmber } from './RifleEmber';
export { SniperGlacier } from './SniperGlacier';
