import {expect, onTestFinished, test, vi} from 'vitest';
import {READ_LIMIT, ReadLimit} from './readLimit';

test('the allowance comes back with time, up to one burst, and long replies spend more', async () => {
  const now = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => now.mockRestore());
  const limit = new ReadLimit();
  /** How many of a flood are neither refused nor made to wait. */
  async function passedAtOnce() {
    let passed = 0;
    for (let count = 0; count < 2 * READ_LIMIT.burst; count++)
      limit.takeTurn('ana').then(
        () => passed++,
        () => {},
      );
    await new Promise(resolve => process.nextTick(resolve));
    return passed;
  }

  expect(await passedAtOnce()).toBe(READ_LIMIT.burst);
  // The first second's allowance went to those that waited.
  now.mockReturnValue(3000);
  expect(await passedAtOnce()).toBe(2 * READ_LIMIT.perSecond);
  now.mockReturnValue(3_600_000);
  limit.countReply('ana', 7.5 * READ_LIMIT.bytesPerRead);
  expect(await passedAtOnce()).toBe(READ_LIMIT.burst - 7);
});
