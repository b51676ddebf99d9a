/** The box of the character at `offset` in an element's text, however the text is nested. */
function boxOf(element: HTMLElement, offset: number): DOMRect | undefined {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  let rest = offset;
  while (walker.nextNode()) {
    const text = walker.currentNode as Text;
    if (rest < text.length) {
      const range = new Range();
      range.setStart(text, rest);
      range.setEnd(text, rest + 1);
      return range.getBoundingClientRect();
    }
    rest -= text.length;
  }
  return undefined;
}

/** Scrolls a browser element just far enough to show one character of its text. */
export function showCharacter(scroller: HTMLElement, offset: number, margin: number): void {
  const box = boxOf(scroller, offset);
  if (!box) return;
  const { top, bottom } = scroller.getBoundingClientRect();
  scroller.scrollTop +=
    Math.min(0, box.top - margin - top) + Math.max(0, box.bottom + margin - bottom);
}
