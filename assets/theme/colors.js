/**
 * @param {string} hexColor A six-digit color such as `#9095FF`.
 * @param {number} opacity From 0 to 1.
 * @returns {string} The eight-digit color.
 */
export function withOpacity(hexColor, opacity) {
    const alpha = Math.round(opacity * 255).toString(16);
    return hexColor + alpha.padStart(2, '0');
}

const LAVENDER = '#9095FF';
const ERROR = '#FF94A6';
const WARNING = '#FFD27A';

export const colors = {
    /** Screen background, and text on gradient fills. */
    background: '#03052E',
    barBackground: '#080A36',
    sheetBackground: '#0C0E3A',
    surfaceElevated: '#1B1E52',
    surfaceTonal: withOpacity(LAVENDER, 0.16),
    surfaceSubtle: withOpacity(LAVENDER, 0.08),
    surfaceSelected: withOpacity(LAVENDER, 0.3),
    surfaceError: withOpacity('#FF5A78', 0.2),
    surfaceWarning: withOpacity(WARNING, 0.12),
    inputBackground: withOpacity('#1F2550', 0.7),
    inputBorder: '#666BAE',
    controlBorder: withOpacity(LAVENDER, 0.42),
    divider: withOpacity(LAVENDER, 0.18),
    scrim: withOpacity('#010214', 0.74),

    textPrimary: '#F2F2FA',
    textSecondary: '#C2C5E2',
    textMuted: '#A6AAD0',
    link: '#B4B8FF',
    pink: '#DBA1FF',
    cyan: '#8CF7FF',
    success: '#6BF0BB',
    error: ERROR,
    warning: WARNING,
    /** Fills and borders only: as text its contrast on a lit card is 3.9. */
    lavender: LAVENDER
};

/** @typedef {keyof typeof colors | `#${string}`} ThemeColor A key of `colors`, or a color value. */

/** @param {ThemeColor} color */
export function resolveColor(color) {
    return colors[color] ?? color;
}

export const roleColors = {
    duelist: { glyph: '#FF9DAE', tile: '#47214F' },
    controller: { glyph: '#C3A9FF', tile: '#32276E' },
    initiator: { glyph: '#7DF0C4', tile: '#143F50' },
    sentinel: { glyph: '#8CDFFF', tile: '#18386A' }
};

/** For an item without an `accent_color`. */
export const DEFAULT_OFFER_TINT = '#A078FF';
