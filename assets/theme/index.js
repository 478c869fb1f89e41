export { colors, DEFAULT_OFFER_TINT, resolveColor, roleColors, withOpacity } from './colors';
export { createOfferGradients, gradients } from './gradients';
export { radii, sizes, spacing } from './layout';
export { motion } from './motion';
export { fonts, MAX_FONT_SCALE, typography } from './typography';
