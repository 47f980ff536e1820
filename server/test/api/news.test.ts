import {expect} from 'vitest';
import {linkedPair} from '../support/linkedPair';
import {newsReaderOf} from '../support/news';
import {at, test} from '../support/useWorld';

test('a news ticket reads times and states with no names, opens nothing else, and ends with its session', async ({
  world,
}) => {
  const {ana, maya, visit, plan} = await linkedPair(world);
  const reader = await newsReaderOf(ana);
  const since = world.clock.now().toISOString();
  // The access token is long gone by then, and the first reminder is due.
  world.clock.set(at('10 10:00'));
  await ana.ok('updateNotificationSettings', {body: {visitReminders: true}});
  await world.runDueWork();
  const before = await reader.ok('getNews');
  expect(before.visits[0]).toMatchObject({id: visit.id, status: 'confirmed'});
  expect(before.plans).toMatchObject([{id: plan.id, itemCount: 1}]);
  expect(before.entries.map(entry => entry.kind)).not.toContain('reminder');

  world.clock.set(at('10 10:05'));
  await maya.change(visit, {status: 'cancelled'});
  const news = await reader.ok('getNews', {query: {since: at('10 10:00')}});
  expect(news.entries).toMatchObject([{event: 'cancelled', refId: visit.id}]);
  expect(news.visits.map(({id}) => id)).not.toContain(visit.id);
  for (const reply of [news, await reader.ok('getNews', {query: {since}})])
    expect(JSON.stringify(reply)).not.toMatch(/secret|Silva|Okafor|Street/);

  expect((await reader.send('getMe')).status).toBe(401);
  await ana.ok('logout', {body: {refreshToken: ana.session.refreshToken}});
  expect((await reader.send('getNews')).status).toBe(403);
});
