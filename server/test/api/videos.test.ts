import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {DAY_MS} from '@physio/contract';
import {expect} from 'vitest';
import {incomingDir} from '../../src/media/incoming';
import {formWith, uploadPicture} from '../support/files';
import {at, refusal, test as base} from '../support/useWorld';
import {assignPlan, planFor, sample, uploadPadded} from '../support/workouts';

const test = base.extend({
  maya: ({people}, provide) => people.specialist().then(provide),
});

const upload = (person, content = sample('located.mp4'), query = {}) =>
  person.call('uploadMedia', {body: formWith(content), query});
const download = (person, url: string) =>
  person.call('downloadMedia', {params: {id: path.basename(url)}});
const leftovers = world => fs.readdirSync(incomingDir(world.ctx));
const details = {
  title: 'Wall slide',
  bodyArea: 'knee',
  instructions: 'Slowly.',
};

async function addExercise(owner) {
  const videoId = (await upload(owner)).body.id;
  const thumbnailId = (await uploadPicture(owner)).id;
  return owner.ok('createExercise', {body: {...details, videoId, thumbnailId}});
}

test('a video is stored once, without its location, and served in ranges', async ({
  world,
  maya,
}) => {
  const types = {'located.mp4': 'video/mp4', 'located.mov': 'video/quicktime'};
  for (const [name, type] of Object.entries(types)) {
    const original = sample(name);
    const query = {clientId: randomUUID()};
    const {body} = await upload(maya, original, query);
    expect((await upload(maya, original, query)).body).toEqual(body);
    const stored = await download(maya, body.url);
    expect(stored.headers.get('content-type')).toBe(type);
    expect(original.includes('+53.8000')).toBe(true);
    expect(stored.body.includes('+53.8000')).toBe(false);
    const start = original.indexOf('mdat');
    const range = await fetch(world.url + body.url, {
      headers: {
        authorization: `Bearer ${maya.session.accessToken}`,
        range: `bytes=${start}-${start + 999}`,
      },
    });
    expect(range.status).toBe(206);
    expect(Buffer.from(await range.arrayBuffer())).toEqual(
      original.subarray(start, start + 1000),
    );
  }
  expect(leftovers(world)).toEqual([]);
});

test('what is not a whole video from a specialist is refused and not kept', async ({
  world,
  people,
  maya,
}) => {
  const replies = await Promise.all([
    upload(await people.patient()),
    upload(maya, sample('sound.m4a')),
    upload(maya, sample('located.mp4').subarray(0, -100)),
    upload(maya, sample('located.mov').subarray(0, -100)),
    upload(maya, Buffer.from('\0\0\0\x08ftyp and then only words')),
  ]);
  expect(replies).toMatchObject(
    replies.map(() => refusal(415, 'unsupported_media')),
  );
  const webm = new FormData();
  webm.set('file', new Blob(['\x1aE and so on'], {type: 'video/webm'}));
  expect((await maya.call('uploadMedia', {body: webm})).body.message).toMatch(
    /MP4 or QuickTime/,
  );
  expect(await world.query('select id from media')).toEqual([]);
  expect(leftovers(world)).toEqual([]);
});

test('a video over 200 MB, or one that breaks off, leaves nothing', async ({
  world,
  maya,
}) => {
  const send = (megabytes: number, promisedBytes?: number) =>
    uploadPadded(world.url, maya.session.accessToken, megabytes, promisedBytes);
  const tooLarge = refusal(413, 'too_large', {
    message: 'A video may be at most 200 MB',
  });
  // The answer comes although the declared bytes never do.
  const declared = 201 * 1024 * 1024;
  expect(await send(1, declared).reply).toMatchObject(tooLarge);
  expect(await send(201).reply).toMatchObject(tooLarge);

  const stalled = send(1, 5_000_000);
  await expect.poll(() => leftovers(world)).toHaveLength(1);
  stalled.request.destroy();
  await expect(stalled.reply).rejects.toThrow();
  await expect.poll(() => leftovers(world)).toEqual([]);

  const fromCrash = `${world.clock.now().getTime()}-partial`;
  fs.writeFileSync(path.join(incomingDir(world.ctx), fromCrash), 'half');
  await world.runDueWork();
  expect(leftovers(world)).toEqual([fromCrash]);
  world.clock.advance(DAY_MS + 1);
  await world.runDueWork();
  expect(leftovers(world)).toEqual([]);
});

test('an own exercise is for its owner and their patients', async ({
  people,
  maya,
}) => {
  const [ana, tom, lena] = await Promise.all([
    people.patient(),
    people.patient(),
    people.specialist(),
  ]);
  await ana.bookAndPay(maya, at('20 10:00'));
  await tom.bookAndPay(lena, at('20 10:00'));
  const [used, unused] = [await addExercise(maya), await addExercise(maya)];
  const statuses = async url =>
    Promise.all(
      [maya, ana, tom, lena].map(async it => (await download(it, url)).status),
    );
  expect(await statuses(used.videoUrl)).toEqual([200, 200, 404, 404]);
  expect(await statuses(used.thumbnailUrl)).toEqual([200, 200, 404, 404]);

  const items = [{exerciseId: used.id, sets: 1, holdSec: 20, restSec: 0}];
  const videoId = (await upload(maya)).body.id;
  expect([
    await lena.call('createPlan', {body: planFor(tom, {items})}),
    await lena.call('removeExercise', {params: {id: used.id}}),
    await lena.call('createExercise', {body: {...details, videoId}}),
  ]).toMatchObject([{status: 400}, {status: 404}, {status: 404}]);

  const ownInLibrary = async person =>
    (await person.ok('listExercises', {query: {limit: 200}})).items.filter(
      ({ownerId}) => ownerId,
    );
  expect(await ownInLibrary(maya)).toHaveLength(2);
  expect(await ownInLibrary(lena)).toEqual([]);
  await assignPlan(maya, ana, {items});
  for (const {id} of [used, unused])
    await maya.ok('removeExercise', {params: {id}});
  expect(await ownInLibrary(maya)).toEqual([]);
  expect(await statuses(used.videoUrl)).toEqual([200, 200, 404, 404]);
  expect(await statuses(unused.videoUrl)).toEqual([404, 404, 404, 404]);
});

test('a sixth unused video pushes out the oldest', async ({world, maya}) => {
  const urls = [];
  for (let count = 0; count < 6; count++) {
    urls.push((await upload(maya)).body.url);
    world.clock.advance(1000);
  }
  const replies = await Promise.all(urls.map(url => download(maya, url)));
  expect(replies.map(({status}) => status)).toEqual([
    404, 200, 200, 200, 200, 200,
  ]);
});
