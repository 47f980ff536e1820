import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import {Readable} from 'node:stream';
import {json} from 'node:stream/consumers';
import {BUILT_IN_EXERCISES} from '../../src/workouts/catalogue';
import {EVERY_DAY} from './people';

/** Three built-in exercises, every day from 6 to 19 January 2027. */
export const planFor = (patient, details = {}) => ({
  patientId: patient.id,
  title: 'Knee strength',
  startDate: '2027-01-06',
  endDate: '2027-01-19',
  weekdays: EVERY_DAY,
  items: BUILT_IN_EXERCISES.slice(0, 3).map(({id}) => ({
    exerciseId: id,
    sets: 1,
    reps: 10,
    restSec: 0,
  })),
  ...details,
});

/** The two must be linked by a visit. */
export const assignPlan = (specialist, patient, details = {}) =>
  specialist.ok('createPlan', {body: planFor(patient, details)});

/** A plan that has been running since its start date, and not one that was backdated. */
export async function assignEarlier(world, specialist, patient, details) {
  const plan = await assignPlan(specialist, patient, details);
  await world.query(
    `update workout_plans set assigned_on = start_date where id = '${plan.id}'`,
  );
  return plan;
}

export const logFor = (plan, details = {}) => ({
  clientId: randomUUID(),
  planId: plan.id,
  date: '2027-01-06',
  completedItems: 3,
  totalItems: 3,
  pain: 3,
  difficulty: 2,
  ...details,
});

/** Test patterns from ffmpeg. The `located` ones are tagged +53.8000-001.5500. */
export const sample = (name: string) =>
  fs.readFileSync(new URL(`samples/${name}`, import.meta.url));

/** The same video with a box of padding, sent without ever being held whole. */
export function uploadPadded(
  url: string,
  token: string,
  megabytes: number,
  /** Declares this length, and then stalls in the middle of the file. */
  promisedBytes?: number,
) {
  const megabyte = Buffer.alloc(1024 * 1024);
  const padding = Buffer.from('....free');
  padding.writeUInt32BE(padding.length + megabytes * megabyte.length);
  const request = http.request(`${url}/media`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      connection: 'keep-alive',
      'content-type': 'multipart/form-data; boundary=edge-of-the-file',
      ...(promisedBytes && {'content-length': promisedBytes}),
    },
  });
  Readable.from([
    '--edge-of-the-file\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n',
    sample('located.mp4'),
    padding,
    ...Array(megabytes).fill(megabyte),
    promisedBytes ? '' : '\r\n--edge-of-the-file--\r\n',
  ]).pipe(request);
  const reply = once(request, 'response').then(async ([response]) => {
    const body = await json(response);
    request.destroy();
    return {status: response.statusCode, body};
  });
  return {request, reply};
}
