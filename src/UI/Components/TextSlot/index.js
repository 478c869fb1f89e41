import { Text } from 'UI/Primitives';

/**
 * Renders a prop that takes text or a node. Other props style the text and go to `Text`.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.content Nothing is rendered for an empty string, null or undefined.
 */
export function TextSlot({ content, ...textProps }) {
    if (content === '') {
        return null;
    }
    const isText = typeof content === 'string' || typeof content === 'number';
    return isText ? <Text {...textProps}>{content}</Text> : content;
}
