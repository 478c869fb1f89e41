// Glyphs that @solar-icons/react-native lacks, drawn on its 24-point grid and taking the same props.
export { MicrophoneOffIcon } from './MicrophoneOffIcon';
export { SkullIcon } from './SkullIcon';
