import {expect, type Page} from '@playwright/test';
import {button, card, heading} from './controls';

/** The clip on screen has to move, not only to load. */
export async function expectClipPlaying(page: Page) {
  const clip = card(page, /^Video of/).locator('video');
  const position = () =>
    clip.evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(position).toBeGreaterThan(0);
  const before = await position();
  await expect.poll(position).not.toBe(before);
}

/** In the player: does every set that is left, and skips the rests. */
export async function finishExercises(page: Page) {
  const rating = heading(page, 'How did it go?');
  const step = button(page, /^(Set done|Start hold|Skip rest)$/);
  for (;;) {
    await expect(step.or(rating)).toBeVisible({timeout: 60_000});
    if (await rating.isVisible()) return;
    await step.click();
  }
}

export async function rateWorkout(page: Page, {pain = 3, difficulty = 2} = {}) {
  const choose = (name: string, score: number) =>
    page
      .getByRole('radiogroup', {name})
      .getByRole('radio', {name: String(score), exact: true})
      .click();
  await choose('Pain', pain);
  await choose('Difficulty', difficulty);
  await button(page, 'Save workout').click();
  await expect(button(page, 'Leave workout')).toBeHidden();
}

/** From a screen with one "Start workout" button to the saved log. */
export async function doWorkout(
  page: Page,
  rating?: Parameters<typeof rateWorkout>[1],
) {
  await button(page, /^Start workout/).click();
  await expectClipPlaying(page);
  await finishExercises(page);
  await rateWorkout(page, rating);
}
