import {DAY_MS, HOUR_MS, MINUTE_MS} from '@physio/contract';
import {expect, onTestFinished, vi} from 'vitest';
import {RATE_LIMITS, spend} from '../../src/platform/rateLimit';
import {READ_LIMIT} from '../../src/platform/readLimit';
import {Client} from '../support/client';
import {EVERY_DAY, hours} from '../support/people';
import {at, refusal, test} from '../support/useWorld';

function turnLimitsOn({ctx}) {
  ctx.config.rateLimit = true;
  onTestFinished(() => void (ctx.config.rateLimit = false));
}

test('a clock that steps back neither lengthens a limit nor lifts it', async ({
  world,
}) => {
  turnLimitsOn(world);
  const limit = {...RATE_LIMITS.writes, max: 1};
  await spend(world.ctx, limit, 'ana');
  world.clock.advance(-2 * HOUR_MS);
  await expect(spend(world.ctx, limit, 'ana')).rejects.toMatchObject({
    retryAfterSec: 60,
  });
  world.clock.advance(MINUTE_MS);
  await expect(spend(world.ctx, limit, 'ana')).resolves.toBeUndefined();
});

// The limit is in memory, so one database is enough.
test.runIf(process.env.TEST_DATABASE === 'embedded')(
  "a flood of reads is refused without a query, and spends no one else's allowance",
  async ({world, people}) => {
    const maya = await people.specialist({
      service: {durationMin: 15},
      rules: hours(EVERY_DAY, '00:00', '24:00'),
    });
    const [ana, tom] = [await people.patient(), await people.patient()];
    const otherPhone = new Client(world.url);
    otherPhone.session = await ana.signIn();
    const stranger = new Client(world.url);
    turnLimitsOn(world);
    // No allowance comes back during the test, however slow the machine is.
    const frozen = performance.now();
    vi.spyOn(performance, 'now').mockReturnValue(frozen);
    onTestFinished(() => void vi.restoreAllMocks());

    // One more second's allowance is given to reads that wait for it.
    const allowed = READ_LIMIT.burst + READ_LIMIT.perSecond;
    async function refusedOf(count: number, read: () => Promise<{status}>) {
      const replies = await Promise.all(Array.from({length: count}, read));
      return replies.filter(reply => reply.status === 429).length;
    }
    const from = at('11 00:00');
    const to = new Date(Date.parse(from) + 30 * DAY_MS).toISOString();
    const slots = await ana.slots(maya, {from, to});
    const spent =
      1 + Math.floor(JSON.stringify(slots).length / READ_LIMIT.bytesPerRead);
    expect(spent).toBeGreaterThan(1);
    expect(
      await Promise.all([
        refusedOf(allowed, () => otherPhone.call('getMe')),
        refusedOf(allowed + 5, () => stranger.call('getFeatures')),
      ]),
    ).toEqual([spent, 5]);

    const queries = vi.spyOn(world.ctx.db, 'executeQuery');
    const refused = await ana.call('getMe');
    expect(refused).toMatchObject(refusal(429, 'rate_limited'));
    expect(refused.headers.get('retry-after')).toBe('1');
    expect(queries).not.toHaveBeenCalled();
    await tom.ok('getMe');
    expect(queries).toHaveBeenCalled();
    await stranger.ok('health');
    await ana.ok('updateMe', {body: {city: 'York'}});
  },
);
