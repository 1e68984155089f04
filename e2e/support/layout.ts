import { type Page } from '@playwright/test';

/** Sets the browser's own text size, as its settings page does. */
export async function setTextScale(page: Page, scale: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** Runs in the page. */
function findFaults(wholeWords: boolean) {
  const layer = [...document.querySelectorAll('[aria-modal=true]')].pop() ?? document.body;
  const shown = [...layer.querySelectorAll<HTMLElement>('*:not([inert] *)')].filter((element) =>
    element.checkVisibility(),
  );
  const faults = new Set<string>();
  const note = (fault, element) =>
    faults.add(`${fault}: ${element.textContent.slice(0, 40) || element.ariaLabel}`);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);

  for (const element of shown) {
    const box = element.getBoundingClientRect();
    const control = element.matches('button, input, [role=radio], [role=switch], [role=tab]');
    if (control && Math.min(box.width, box.height) < 43.5) note('too small to tap', element);
    if (scrolls(element, 'overflowY') && element.scrollHeight > box.height + 1) {
      if (box.height < innerHeight / 3) note('too little room to scroll in', element);
    }
    if (element.matches('input') && element.scrollWidth > element.clientWidth + 1) {
      if (element.inputMode === 'decimal') note('cut off', element);
    }

    const text = [...element.childNodes].find((node) => node instanceof Text);
    if (!text || !/[\p{L}\d]/u.test(text.data) || element.matches('textarea')) continue;
    if (/\b[a-z]+\.[a-z]+[A-Z]|{{/.test(text.data)) note('not translated', element);
    const range = new Range();
    const boxesOf = (word) => {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      return [...range.getClientRects()];
    };
    if (element.scrollHeight > element.clientHeight * 1.3) note('cut off', element);
    const ink = [...text.data.matchAll(/\S+/g)].flatMap(boxesOf);
    for (let frame = element; frame && !scrolls(frame, 'overflowX'); frame = frame.parentElement) {
      const { left, right, width } = frame.getBoundingClientRect();
      const outside = (part) => part.left < left - 9 || part.right > right + 9;
      if (width > 0 && ink.some(outside)) note('sticks out', element);
    }
    // An email address has to break somewhere.
    if (text.data.includes('@')) continue;
    for (const word of text.data.matchAll(wholeWords ? /\p{L}+|\d[\d.,\u202f]*/gu : /\d[\d.,]*/g)) {
      const lines = new Set(boxesOf(word).map(({ top }) => Math.round(top / 8)));
      if (lines.size > 1) note(`"${word[0]}" is split`, element);
    }
  }
  return [...faults];
}

/** Text that is cut, split or out of its box, small targets, and scrolling areas left no room. */
export const layoutFaults = (page: Page, { wholeWords = true } = {}) =>
  page.evaluate(findFaults, wholeWords);
