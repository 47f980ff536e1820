import {setTimeout} from 'node:timers/promises';
import {expectSoundBooks} from './invariants';
import type {Traffic} from './traffic';

/** Null is a kill at a random moment. The shortest run has one of each. */
export const MOMENTS = [
  {method: 'charge', moment: 'before'},
  {method: 'charge', moment: 'after'},
  {method: 'refund', moment: 'before'},
  {method: 'refund', moment: 'after'},
  null,
];

/** Kills the server under traffic and starts it again. Every check must hold afterwards. */
export async function crashOnce(
  traffic: Traffic,
  moment,
  phonesRetryFirst: boolean,
) {
  const {cluster} = traffic;
  const [server] = cluster.servers;
  let isAlive = true;
  const hands = Array.from({length: 8}, async () => {
    while (isAlive) await traffic.step();
  });
  await setTimeout(traffic.random.between(200, 800));
  await (moment
    ? server.ask('dieAtGateway', moment).catch(() => {})
    : server.kill());
  await server.exited;
  isAlive = false;
  await Promise.all(hands);

  await server.start(cluster.now);
  if (!phonesRetryFirst) await traffic.jumpClock();
  await traffic.sender.sendUnansweredAgain();
  // This is past every hold, and the longest wait between two tries of a refund.
  await cluster.advance(6 * 3_600_000);
  await cluster.runDueWork();
  await traffic.model.expectPromisesKept();
  await expectSoundBooks(cluster);
}
