// Square marks. Each takes the props of Svg.
export { CurrencyGlyph } from './CurrencyGlyph';
export { LogoMark } from './LogoMark';
