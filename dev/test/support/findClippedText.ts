import type { Page } from 'playwright-core';

export interface ClippedText {
  text: string;
  reason: 'truncated' | 'overflowsAncestor' | 'outsideScreen' | 'brokenWord';
}

/** Runs in the page, so it can use nothing from outside its own body. */
function measureText(): ClippedText[] {
  const tolerancePx = 1.5;
  const iconGlyphPattern = /^[\p{Private_Use}\s]*$/u;
  /** A web or email address has no word boundaries, so it may break anywhere. */
  const addressPattern = /[.@/]\p{L}/u;
  type Axis = 'x' | 'y';

  function isOutside(line: DOMRect, box: DOMRect, axis: Axis): boolean {
    if (axis === 'x') {
      return line.left < box.left - tolerancePx || line.right > box.right + tolerancePx;
    }
    // A font's box includes blank space above and below its glyphs.
    const tolerance = line.height * 0.2;
    return line.top < box.top - tolerance || line.bottom > box.bottom + tolerance;
  }

  function findReason(node: Node, parent: Element, axis: Axis): ClippedText['reason'] | null {
    const range = document.createRange();
    range.selectNodeContents(node);
    let boxes = [...range.getClientRects()].filter((line) => line.width > 0);
    // Wrapped text lets the space at the end of a line hang outside, so words are measured.
    if (boxes.length > 1) {
      boxes = [...(node.textContent ?? '').matchAll(/\S+/g)].flatMap((word) => {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return [...range.getClientRects()];
      });
    }

    let isInOverlay = false;
    for (let element: Element | null = parent; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      if (style.display === 'inline' || style.display === 'contents') continue;
      const overflow = axis === 'x' ? style.overflowX : style.overflowY;
      // Scrolling reveals the rest.
      if (overflow === 'auto' || overflow === 'scroll') return null;
      // An overlay may lie outside an ancestor that does not clip it.
      const isBoundary = !isInOverlay || overflow !== 'visible';
      const box = element.getBoundingClientRect();
      if (isBoundary && boxes.some((line) => isOutside(line, box, axis))) {
        return style.textOverflow === 'ellipsis' ? 'truncated' : 'overflowsAncestor';
      }
      isInOverlay ||= style.position === 'absolute' || style.position === 'fixed';
    }
    const screenBox = new DOMRect(0, 0, innerWidth, innerHeight);
    return boxes.some((line) => isOutside(line, screenBox, axis)) ? 'outsideScreen' : null;
  }

  function hasBrokenWord(node: Node): boolean {
    const range = document.createRange();
    return [...(node.textContent ?? '').matchAll(/[^\s\-–]+/g)].some((word) => {
      if (addressPattern.test(word[0])) return false;
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return [...range.getClientRects()].filter((line) => line.width > 0).length > 1;
    });
  }

  const findings: ClippedText[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    const parent = node.parentElement;
    if (!parent || iconGlyphPattern.test(text)) continue;
    if (!parent.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const reason = findReason(node, parent, 'x') ?? findReason(node, parent, 'y');
    if (reason) findings.push({ text, reason });
    else if (hasBrokenWord(node)) findings.push({ text, reason: 'brokenWord' });
  }
  return findings;
}

/** Lists rendered text that is truncated, breaks inside a word, or leaves an ancestor's box or the screen. */
export async function findClippedText(page: Page): Promise<ClippedText[]> {
  await page.evaluate(() => document.fonts.ready);
  return page.evaluate(measureText);
}
