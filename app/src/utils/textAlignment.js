const PHYSICAL_ALIGNMENTS = {
  ltr: { start: 'left', center: 'center', end: 'right' },
  rtl: { start: 'right', center: 'center', end: 'left' },
};

/**
 * Returns the style that aligns text to the logical `align` side of a `layoutDirection` layout.
 *
 * React Native has no `textAlign: 'end'`, and it swaps 'left' and 'right' for a Text whose node is
 * laid out right to left, but not for a TextInput. Setting the node's own `direction` to 'ltr'
 * disables the swap, so the physical alignment means the same for both components.
 */
export function getTextAlignmentStyle(align, layoutDirection, writingDirection) {
  return {
    direction: 'ltr',
    writingDirection,
    textAlign: PHYSICAL_ALIGNMENTS[layoutDirection][align],
  };
}
