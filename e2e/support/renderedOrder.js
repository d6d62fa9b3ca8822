/** Returns the keys of `locators` in their rendered order from left to right. */
export async function listLeftToRight(locators) {
  const positions = [];
  for (const [name, locator] of Object.entries(locators)) {
    const { x, width } = await locator.boundingBox();
    positions.push({ name, centerX: x + width / 2 });
  }
  return positions.toSorted((a, b) => a.centerX - b.centerX).map(({ name }) => name);
}

/** Runs in the page. Returns the visible characters of `element` in rendered left-to-right order. */
export function getRenderedText(element) {
  const walker = window.document.createTreeWalker(element, window.NodeFilter.SHOW_TEXT);
  const range = window.document.createRange();
  const glyphs = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (let index = 0; index < node.length; index += 1) {
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      const { x, width } = range.getBoundingClientRect();
      if (width > 0) glyphs.push({ character: node.data[index], x });
    }
  }
  return glyphs
    .toSorted((a, b) => a.x - b.x)
    .map(({ character }) => character)
    .join('');
}
