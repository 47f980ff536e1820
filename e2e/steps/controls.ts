import {expect, type Locator, type Page} from '@playwright/test';

type Within = Page | Locator;
type Name = string | RegExp;

/** Any button whose name holds `name`. `press` asks for the whole name. */
export const button = (within: Within, name: Name, {exact = false} = {}) =>
  within.getByRole('button', {name, exact});

export const press = (within: Within, name: Name) =>
  button(within, name, {exact: true}).click();

export const tab = (page: Page, name: Name) =>
  page.getByRole('tab', {name, exact: true});

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', {name, exact: true});

export const region = (page: Page, name: Name) =>
  page.getByRole('region', {name, exact: true});

export const card = (within: Within, name: Name) =>
  within.getByRole('group', {name});

/** With no name, whichever is open. */
export const sheet = (page: Page, name?: string) =>
  page.getByRole('dialog', {name});

export const field = (within: Within, name: string) =>
  within.getByRole('textbox', {name, exact: true});

/** Screens behind the one in front stay in the page. */
const inFront = (page: Page) =>
  page.locator(':not([aria-hidden="true"] *):visible');

/** A whole text on the screen in front. */
export const shown = (page: Page, text: Name) =>
  page.getByText(text, {exact: true}).and(inFront(page));

/** A part of a text on the screen in front. */
export const mentioned = (page: Page, text: string) =>
  page.getByText(text).and(inFront(page));

export async function chooseFile(
  page: Page,
  buttonName: Name,
  file: Parameters<Locator['setInputFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (await chooser).setFiles(file);
}

/** A toast leaves by itself, so it is watched for from before its cause. */
export async function expectToast(
  page: Page,
  text: string,
  cause: () => Promise<unknown>,
) {
  const seen = await page.evaluateHandle(() => {
    const texts = new Set<string>();
    new MutationObserver(() => {
      document
        .querySelectorAll<HTMLElement>('[data-testid=toastAnimatedContainer]')
        .forEach(toast => texts.add(toast.innerText));
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });
  await cause();
  await expect
    .poll(() => seen.evaluate(texts => [...texts].join('\n')))
    .toContain(text);
}

/** Scrolls a list that pages until it holds that many rows. */
export async function expectScrollsTo(rows: Locator, count: number) {
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.count()).toBe(count);
  }).toPass({intervals: [100]});
}
