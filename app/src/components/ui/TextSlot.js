import { Text } from './Text';

/** Renders a prop that accepts either a string, which gets `textProps`, or a ready element. */
export function TextSlot({ content, ...textProps }) {
  if (typeof content !== 'string' && typeof content !== 'number') return content ?? null;
  return content === '' ? null : <Text {...textProps}>{content}</Text>;
}
