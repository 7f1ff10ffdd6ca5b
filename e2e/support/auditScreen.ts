import { readFileSync } from 'node:fs';

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Runs in the page, after `AXE_SOURCE`. */
async function listAxeViolations() {
  const { violations } = await window.axe.run({
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'],
    resultTypes: ['violations'],
  });
  return violations.map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Runs in the page. Returns the visible texts and labels, and the texts that do not fit. */
function inspectTexts() {
  const texts = [];
  const layoutProblems = [];
  const isInSidewaysScroller = (element) =>
    Boolean(element) &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInSidewaysScroller(element.parentElement));
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    if (!parentElement.checkVisibility({ opacityProperty: true })) continue;
    texts.push(data);
    const isTruncated = getComputedStyle(parentElement).textOverflow === 'ellipsis';
    for (const { 0: word, index } of data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const rects = [...range.getClientRects()];
      if (new Set(rects.map(({ top }) => Math.round(top / 8))).size > 1)
        layoutProblems.push(`word broken across lines: ${word}`);
      if (
        rects.some(({ right }) => right > innerWidth) &&
        !isTruncated &&
        !isInSidewaysScroller(parentElement)
      ) {
        layoutProblems.push(`horizontal overflow: ${word}`);
      }
    }
  }
  for (const element of document.querySelectorAll('[aria-label]')) {
    if (element.checkVisibility()) texts.push(element.ariaLabel);
  }
  return { texts, layoutProblems };
}

/** Returns the problems of a page in Georgian: untranslated text, text that does not fit, and axe violations. */
export async function auditGeorgianScreen(page, allowedLatinWords) {
  const { texts, layoutProblems } = await page.evaluate(inspectTexts);
  // Two capitals are an avatar's initials, and eight hexadecimal digits are a reference.
  const latinWords = new Set(texts.join(' ').match(/\b(?![A-Z]{2}\b|[\da-f]{8}\b)[A-Za-z]{2,}/g));
  await page.evaluate(AXE_SOURCE);
  return [
    ...layoutProblems,
    ...[...latinWords.difference(allowedLatinWords)].map((word) => `untranslated: ${word}`),
    ...texts
      .filter((text) => /[\u1C90-\u1CBF]/.test(text))
      .map((text) => `Mtavruli capitals: ${text}`),
    ...(await page.evaluate(listAxeViolations)),
  ];
}
