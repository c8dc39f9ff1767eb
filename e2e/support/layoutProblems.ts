/**
 * Lists the visible text that leaves its container, is cut off or overlaps other text, and the
 * controls smaller than 44 points. It runs in the page, so it cannot use anything outside itself.
 */
export function listLayoutProblems(allowsWordBreaks: boolean): string[] {
  const tolerance = 1.5;
  const minTargetSize = 44;
  const root = document.querySelector("[aria-modal]") ?? document.querySelector("main") ?? document;
  const hiddenSelector = '[inert], [data-testid^="progress."][aria-hidden="true"]';
  const problems: string[] = [];

  function listLineBoxes(node: Text, start = 0, end = node.length): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** A line box includes the font's leading and a trailing space, so words are measured instead. */
  function listWordBoxes(node: Text): DOMRect[][] {
    return [...node.data.matchAll(/[^\s-]+/g)].map(({ 0: word, index }) =>
      listLineBoxes(node, index, index + word.length).map(
        ({ x, y, width, height }) => new DOMRect(x, y + height / 4, width, height / 2),
      ),
    );
  }

  function leavesAncestor(box: DOMRect, element: Element): boolean {
    let isInScrollView = false;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const bounds = ancestor.getBoundingClientRect();
      isInScrollView ||= getComputedStyle(ancestor).overflowY === "auto";
      const leavesSides =
        box.left < bounds.left - tolerance || box.right > bounds.right + tolerance;
      const leavesEnds = box.top < bounds.top - tolerance || box.bottom > bounds.bottom + tolerance;
      if (bounds.height > 0 && (leavesSides || (leavesEnds && !isInScrollView))) {
        return true;
      }
    }
    return false;
  }

  function overlap(first: DOMRect, second: DOMRect): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > tolerance && height > tolerance;
  }

  function isOnTop({ x, y, width, height }: DOMRect, element: Element): boolean {
    return document.elementsFromPoint(x + width / 2, y + height / 2).includes(element);
  }

  const drawnTexts: { text: string; boxes: DOMRect[] }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    if (!element || element.closest(hiddenSelector)) {
      continue;
    }
    const text = node.data.slice(0, 60);
    const words = listWordBoxes(node);
    if (words.flat().some((box) => leavesAncestor(box, element))) {
      problems.push(`"${text}" leaves its container`);
    }
    const isJapanese = /[\u3000-\u9fff]/.test(node.data);
    if (!allowsWordBreaks && !isJapanese && words.some((boxes) => boxes.length > 1)) {
      problems.push(`"${text}" breaks inside a word`);
    }
    const boxes = words.flat().filter((box) => isOnTop(box, element));
    for (const other of drawnTexts) {
      if (other.boxes.some((otherBox) => boxes.some((box) => overlap(box, otherBox)))) {
        problems.push(`"${text}" overlaps "${other.text}"`);
      }
    }
    drawnTexts.push({ text, boxes });
  }

  const controlSelector = 'button, input, [role="link"], [role="radio"], [role="switch"]';
  for (const control of root.querySelectorAll(controlSelector)) {
    const { width, height } = control.getBoundingClientRect();
    if (!control.closest(hiddenSelector) && Math.min(width, height) < minTargetSize) {
      problems.push(`"${control.ariaLabel ?? control.textContent}" is ${width} x ${height}`);
    }
  }
  return problems;
}
