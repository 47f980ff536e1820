import {expect, test} from './support/fixtures';
import {enlargeText} from './tour/textSize';

test('no tab label is cut off at large text on a small phone', async ({
  open,
  people,
}) => {
  for (const person of [await people.patient(), await people.specialist()]) {
    const page = await open(person, {viewport: {width: 320, height: 568}});
    const bar = page
      .getByRole('tablist')
      .filter({has: page.getByRole('tab', {name: 'Chat'})});
    await expect(bar).toBeVisible();
    await page.evaluate(() => document.fonts.ready);
    await enlargeText(page, 2);
    const tooWide = await bar.evaluate(element =>
      [element, ...element.querySelectorAll('[dir=auto]')]
        .filter(part => part.scrollWidth > part.clientWidth)
        .map(part => part.textContent),
    );
    expect(tooWide).toEqual([]);
  }
});
