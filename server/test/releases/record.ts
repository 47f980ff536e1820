// Run once for each release, and commit what it writes:
//   npx tsx server/test/releases/record.ts
import fs from 'node:fs/promises';
import path from 'node:path';
import {dependencies, version} from '../../../package.json';
import {backUp} from '../../src/operations/backup';
import {linkedPair} from '../support/linkedPair';
import {World} from '../support/world';

const world = await World.start();
const {
  ana,
  maya,
  past,
  visit,
  course,
  record: phoned,
  plan,
  thread,
  photo,
  video,
} = await linkedPair(world);
await ana.ok('createReview', {
  body: {appointmentId: past.id, stars: 4, text: 'Grüße 🦵'},
});
const refunded = await ana.bookAndPay(maya, '2027-01-15T10:00:00Z');
await ana.change(refunded, {status: 'cancelled'});
await maya.change(visit, {start: '2027-01-11T14:00:00Z'});

const of = ({id}, query = {}) => ({params: {id}, query});
const READS = [
  [ana, 'getMe'],
  [ana, 'listAppointments'],
  [ana, 'searchSpecialists'],
  [ana, 'getSlots', of(maya, {serviceId: maya.service.id})],
  [ana, 'listReviews', of(maya)],
  [ana, 'getHistory', of(visit)],
  [ana, 'listDependants'],
  [ana, 'getCourse', of(course)],
  [ana, 'listWaitlist'],
  [ana, 'listPlans'],
  [ana, 'listMessages', of(thread)],
  [ana, 'listNotifications'],
  [maya, 'getMyProfile'],
  [maya, 'listAppointments'],
  [
    maya,
    'getDiary',
    {query: {from: '2027-01-11T00:00:00Z', to: '2027-01-22T00:00:00Z'}},
  ],
  [maya, 'getPlan', of(plan)],
  [maya, 'listPatients'],
  [maya, 'getPatient', of(phoned)],
  [maya, 'listBusyCalendars'],
];
const reads = [];
for (const [person, name, parts = {}] of READS) {
  reads.push({
    email: person.email,
    name,
    parts,
    reply: await person.ok(name, parts),
  });
}

const file = path.join(import.meta.dirname, version);
await backUp(world.ctx, `${file}.tar.gz`);
const record = {
  now: world.clock.now(),
  pglite: dependencies['@electric-sql/pglite'],
  files: [photo, video].map(({id}) => ({id, email: maya.email})),
  reads,
};
await fs.writeFile(`${file}.json`, JSON.stringify(record));
await world.stop();
