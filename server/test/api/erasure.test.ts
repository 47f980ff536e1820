import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import {expect, vi} from 'vitest';
import {sendDueAccessMail} from '../../src/accounts/accessMail';
import {ERASURE} from '../../src/erasure/tables';
import {mediaDir} from '../../src/media/files';
import {transactOnce} from '../../src/platform/change';
import {formWith, picture, uploadPicture} from '../support/files';
import {linkedPair} from '../support/linkedPair';
import {PASSWORD, Patient, PROFILE, SURVEY} from '../support/people';
import {listenAs} from '../support/sockets';
import {at, refusal, test} from '../support/useWorld';
import {planFor} from '../support/workouts';

const leave = (person, currentPassword = PASSWORD) =>
  person.call('deleteAccount', {body: {currentPassword}});

async function tableNames(world): Promise<string[]> {
  const rows = await world.query(`select tablename from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' order by 1`);
  return rows.map(row => row.tablename);
}

/** The tables in which some row holds one of these words. */
async function tablesWith(world, ...words) {
  const searches = (await tableNames(world)).map(
    name => `select '${name}' as name from ${name} item
      where strpos(item::text, '${words.join(`') + strpos(item::text, '`)}') > 0`,
  );
  const rows = await world.query(`${searches.join(' union ')} order by 1`);
  return rows.map(row => row.name);
}

test('deletion has an answer for every table of the database', async ({
  world,
}) => {
  const answered = Object.keys(ERASURE).map(name =>
    name.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`),
  );
  expect(answered.sort()).toEqual((await tableNames(world)).sort());
});

test('a deleted patient leaves no words or files, and the specialist keeps a record', async ({
  world,
}) => {
  const {ana, maya, past, visit, hold, photo, thread, course, record, phoned} =
    await linkedPair(world);
  await ana.ok('createReview', {
    body: {appointmentId: past.id, stars: 4, text: 'Very thorough'},
  });
  // The first link is mailed, and the second still waits.
  await ana.ok('requestSignInLink', {body: {email: ana.email}});
  await sendDueAccessMail(world.ctx);
  await ana.ok('requestSignInLink', {body: {email: ana.email}});
  const words = ['anasecret', 'Silva', '900123', ana.email];
  await expect
    .poll(() => tablesWith(world, ...words))
    .toEqual([
      'access_mail',
      'injury_surveys',
      'messages',
      'patients',
      'sign_in_links',
      'users',
    ]);
  const [own, other] = [await listenAs(ana), await listenAs(maya)];

  expect(await leave(ana, 'a wrong guess')).toMatchObject(
    refusal(400, 'invalid_input', {
      fields: {currentPassword: expect.any(String)},
    }),
  );
  expect((await leave(ana)).status).toBe(204);

  expect((await ana.call('getMe')).status).toBe(401);
  await expect.poll(() => own.socket.connected).toBe(false);
  await other.watch();
  expect(other.heard).toContainEqual(['contact:deleted']);
  expect(
    (await maya.call('downloadMedia', {params: {id: photo.id}})).status,
  ).toBe(404);
  expect(await tablesWith(world, ...words)).toEqual([]);

  await world.runDueWork();
  expect(await fs.readdir(mediaDir(world.ctx.config))).not.toContain(photo.id);
  expect(await tablesWith(world, ana.id)).toEqual([
    'appointment_events',
    'appointments',
    'messages',
    'notifications',
    'pairs',
    'patients',
    'users',
  ]);
  expect(
    await world.query(
      `select from session_logs union all select from notifications where user_id = '${ana.id}'`,
    ),
  ).toEqual([]);

  expect((await maya.ok('listAppointments')).items).toMatchObject([
    {
      id: past.id,
      status: 'completed',
      patientName: 'Deleted account',
      survey: null,
      notes: 'mayasecret notes',
    },
    {id: visit.id, cancelReason: 'account_deleted', paymentStatus: 'refunded'},
    {id: hold.id, cancelReason: 'account_deleted', paymentStatus: 'none'},
    {
      id: course.appointments[0].id,
      patientErased: true,
      survey: null,
      paymentStatus: 'refunded',
    },
    {id: phoned.id, status: 'confirmed'},
    {
      id: course.appointments[1].id,
      patientErased: true,
      survey: null,
      paymentStatus: 'refunded',
    },
  ]);
  expect(
    (await maya.ok('listReviews', {params: {id: maya.id}})).items,
  ).toMatchObject([{author: null, stars: 4, text: 'Very thorough'}]);
  expect(
    (await maya.ok('listMessages', {params: {id: thread.id}})).items,
  ).toMatchObject([{text: null, imageUrl: null}, {text: 'mayasecret message'}]);
  expect((await maya.ok('listPatients')).items).toMatchObject([
    {id: record.id},
  ]);
  expect((await maya.call('createPlan', {body: planFor(ana)})).status).toBe(
    404,
  );

  const returning = Object.assign(new Patient(world.url), {email: ana.email});
  await returning.register('patient', 'Ana Silva');
  expect((await returning.ok('listAppointments')).items).toEqual([]);
  await returning.bookAndPay(maya, visit.start);
});

test('a deleted specialist cannot be found, booked or revived, and the patient is refunded', async ({
  world,
  people,
}) => {
  const {ana, maya, past, visit, video} = await linkedPair(world);
  const portrait = await uploadPicture(maya);
  await maya.ok('putMyProfile', {body: {...PROFILE, photoId: portrait.id}});
  const words = [
    'mayasecret',
    'Okafor',
    maya.email,
    PROFILE.bio,
    'Leeds',
    '1234567893',
    '53.79915',
    '496 0999',
    portrait.id,
    video.id,
  ];
  expect(await tablesWith(world, ...words)).toEqual([
    'appointments',
    'blocks',
    'busy_calendars',
    'exercises',
    'media',
    'messages',
    'patients',
    'repeating_blocks',
    'specialist_profiles',
    'users',
    'workout_plans',
  ]);

  expect((await leave(maya)).status).toBe(204);
  await world.runDueWork();
  expect(await tablesWith(world, ...words)).toEqual([]);
  expect(await tablesWith(world, maya.id)).toEqual([
    'admin_actions',
    'appointment_events',
    'appointments',
    'messages',
    'notifications',
    'pairs',
    'patients',
    'services',
    'specialist_profiles',
    'users',
  ]);

  expect((await ana.ok('searchSpecialists')).items).toEqual([]);
  expect(await ana.tryToBook(maya, at('15 10:00'))).toMatchObject(
    refusal(409, 'not_bookable'),
  );
  expect(await ana.appointment(visit)).toMatchObject({
    cancelReason: 'account_deleted',
    paymentStatus: 'refunded',
    survey: {description: 'anasecret survey'},
  });
  expect(await ana.appointment(past)).toMatchObject({
    specialistName: 'Deleted account',
    actions: [],
  });
  expect((await ana.ok('listPlans')).items).toEqual([]);

  const admin = await people.admin();
  expect((await admin.ok('listDossiers')).items).toEqual([]);
  const revival = {params: {id: maya.id}, body: {subscription: 'active'}};
  expect((await admin.call('judgeSpecialist', revival)).status).toBe(404);
});

test('writes that race the deletion leave nothing behind', async ({
  world,
  people,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  await ana.bookAndPay(maya, at('11 09:00'));
  const [thread] = (await ana.ok('listThreads')).items;
  const jpeg = await picture().jpeg().toBuffer();
  const text = 'anasecret';
  const writes = [
    () => ana.send('updateMe', {body: {city: text}}),
    () => ana.send('uploadMedia', {body: formWith(jpeg)}),
    () =>
      ana.send('sendMessage', {
        params: {id: thread.id},
        body: {clientId: randomUUID(), text},
      }),
    () =>
      ana.tryToBook(maya, at('12 10:00'), {
        survey: {...SURVEY, description: text},
      }),
    () => maya.send('createPlan', {body: planFor(ana, {title: text})}),
  ];
  let gone = false;
  const statuses = [];
  await Promise.all([
    ...writes.map(async write => {
      while (!gone) statuses.push((await write()).status);
    }),
    leave(ana).then(({status}) => {
      gone = true;
      expect(status).toBe(204);
    }),
  ]);
  await world.runDueWork();
  expect(statuses.filter(status => status >= 500)).toEqual([]);
  expect(await tablesWith(world, text)).toEqual([]);
  expect(
    await world.query(
      `select from media union all select from appointments where status <> 'cancelled'`,
    ),
  ).toEqual([]);

  // The losing order for certain: let in before the deletion, locked after it.
  const work = vi.fn();
  await expect(
    transactOnce(world.ctx, {id: ana.id, role: 'patient'}, [], work),
  ).rejects.toMatchObject({code: 'unauthenticated'});
  expect(work).not.toHaveBeenCalled();
});
