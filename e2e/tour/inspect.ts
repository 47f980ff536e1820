import {mkdir} from 'node:fs/promises';
import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';
import sharp from 'sharp';
import {enlargeText} from './textSize';

const SHEETS = 'test-results/tour';
const GAP = 12;

interface View {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  textScale?: number;
  audit?: boolean;
}

const USUAL: View = {width: 390, height: 844, colorScheme: 'light'};
const SMALL: View = {width: 320, height: 640, colorScheme: 'light'};
const VIEWS: View[] = [
  {...USUAL, audit: true},
  {...USUAL, colorScheme: 'dark', audit: true},
  {...SMALL, colorScheme: 'dark'},
  SMALL,
  {...USUAL, textScale: 2},
  {...SMALL, textScale: 2},
];

/** Waits until nothing on the page has moved for a few frames. */
export function settle(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const giveUpAt = performance.now() + 3000;
    let last = '';
    for (let still = 0; still < 6 && performance.now() < giveUpAt;) {
      await new Promise(requestAnimationFrame);
      const now = document.body.innerHTML;
      still = now === last ? still + 1 : 0;
      last = now;
    }
  });
}

async function show(page: Page, view: View): Promise<void> {
  await page.emulateMedia({colorScheme: view.colorScheme});
  await page.setViewportSize({width: view.width, height: view.height});
  await settle(page);
}

async function seriousFindings(page: Page): Promise<string[]> {
  // Evaluated, since the page's content security policy refuses a script tag.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(async () => {
    const {axe: inPage} = window as unknown as {axe: typeof axe};
    return (await inPage.run({resultTypes: ['violations']})).violations;
  });
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id} (${nodes.length}): ${nodes[0]?.html}`);
}

/** Texts and controls that cross a side of the screen, outside a row that scrolls. */
function sidewaysOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], input, button')]
      .filter(element => {
        const {left, right} = element.getBoundingClientRect();
        return (
          (left < -1 || right > innerWidth + 1) &&
          !element.closest('[aria-hidden=true], [inert]') &&
          !scrollsSideways(element.parentElement)
        );
      })
      .map(element => element.textContent || element.outerHTML);
  });
}

/** Words that are split over two lines, apart from addresses and very long ones. */
function brokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const broken: string[] = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const parent = node.parentElement!;
      // Words for a screen reader alone lie in a box one pixel wide.
      if (parent.clientWidth === 1) continue;
      if (parent.closest('[aria-hidden=true], [inert]')) continue;
      const text = node.textContent!;
      if (/\w[@.]\w/.test(text)) continue;
      for (const {0: word, index} of text.matchAll(/\b[a-z]{2,11}\b/gi)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({y}) => y));
        if (lines.size > 1) broken.push(word);
      }
    }
    return broken;
  });
}

async function saveSheet(name: string, shots: Buffer[]): Promise<void> {
  let width = GAP;
  const placed = VIEWS.map((view, index) => {
    const left = width;
    width += view.width + GAP;
    return {input: shots[index], left, top: GAP};
  });
  const height = USUAL.height + 2 * GAP;
  await mkdir(SHEETS, {recursive: true});
  await sharp({create: {width, height, channels: 3, background: '#888'}})
    .composite(placed)
    .toFile(`${SHEETS}/${name}.png`);
}

/**
 * Saves the open screen in every view as one contact sheet. Findings fail the
 * test without ending it, so that one run shows them all.
 */
export async function inspect(page: Page, name: string): Promise<void> {
  const shots: Buffer[] = [];
  const findings = new Set<string>();
  for (const view of VIEWS) {
    await show(page, view);
    const undo = view.textScale && (await enlargeText(page, view.textScale));
    if (undo) await settle(page);
    shots.push(await page.screenshot());
    for (const text of await sidewaysOverflow(page)) {
      findings.add(`overflow at ${view.width}: ${text}`);
    }
    for (const word of await brokenWords(page)) {
      findings.add(`broken word at ${view.width}: ${word}`);
    }
    if (view.audit) {
      for (const finding of await seriousFindings(page)) findings.add(finding);
    }
    if (undo) await undo();
  }
  await show(page, USUAL);
  await saveSheet(name, shots);
  expect.soft([...findings], name).toEqual([]);
}
