import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {expect} from 'vitest';
import {mediaPath} from '../../src/media/files';
import {uploadPicture} from '../support/files';
import {uploadVideo} from '../support/linkedPair';
import {PROFILE} from '../support/people';
import {test} from '../support/useWorld';

const save = (specialist, details) =>
  specialist.call('putMyProfile', {body: {...PROFILE, ...details}});

test('a photo is seen by those who see the profile, and a replaced one is deleted', async ({
  people,
  world,
}) => {
  const maya = await people.specialist({verified: false});
  const [ana, admin] = [await people.patient(), await people.admin()];
  const download = (person, url: string) =>
    person.call('downloadMedia', {params: {id: path.basename(url)}});
  const savePhoto = async (from = maya) =>
    save(maya, {photoId: (await uploadPicture(from)).id});

  const {photoUrl} = (await savePhoto()).body;
  expect((await download(ana, photoUrl)).status).toBe(404);
  expect((await download(admin, photoUrl)).status).toBe(200);
  await people.judge(maya, {status: 'verified'});
  const {body} = await download(ana, photoUrl);
  expect(await sharp(body).metadata()).toMatchObject({width: 320, height: 320});
  const unused = await uploadPicture(maya);
  expect((await download(ana, unused.url)).status).toBe(404);

  expect((await savePhoto(ana)).status).toBe(404);
  expect((await save(maya, {})).body.photoUrl).toBe(photoUrl);
  expect((await savePhoto()).body.status).toBe('verified');
  expect((await download(maya, photoUrl)).status).toBe(404);
  await world.runDueWork();
  await expect(
    fs.stat(mediaPath(world.ctx.config, path.basename(photoUrl))),
  ).rejects.toThrow('ENOENT');
  expect((await save(maya, {photoId: null})).body.photoUrl).toBeNull();
});

test('patients get no address or position of someone who only works online', async ({
  people,
}) => {
  const place = {address: PROFILE.address, lat: 53.8, lng: -1.55};
  const maya = await people.specialist({
    profile: place,
    service: {mode: 'online'},
  });
  const ana = await people.patient();
  const view = () => ana.ok('getSpecialist', {params: {id: maya.id}});
  expect(await view()).toMatchObject(place);
  await save(maya, {modes: ['online']});
  expect(await view()).toMatchObject({address: null, lat: null, lng: null});
});

test('a specialist stores no video before being verified', async ({
  world,
  people,
}) => {
  const pending = await people.specialist({verified: false});
  await expect(uploadVideo(world, pending)).rejects.toThrow(
    'once your profile is verified',
  );
});
