import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {addBusyCalendar, meeting} from './calendars';
import {formWith, uploadPicture} from './files';
import {SURVEY} from './people';
import {assignPlan, logFor} from './workouts';

export const CLIP = 'mini-squat.mp4';

export async function uploadVideo(world, person) {
  const clip = await fs.readFile(path.join(world.ctx.config.clipsDir, CLIP));
  return person.ok('uploadMedia', {body: formWith(clip, CLIP)});
}

/** On the first day. It moves the clock to the end of the visit. */
export async function completedVisit(
  world,
  patient,
  specialist,
  extra = {},
  start = '12:00',
) {
  const visit = await patient.bookAndPay(
    specialist,
    `2027-01-06T${start}:00Z`,
    extra,
  );
  world.clock.set(visit.end);
  await specialist.ok('changeAppointment', {
    params: {id: visit.id},
    body: {status: 'completed'},
  });
  return visit;
}

/**
 * A patient and a specialist with a record of every kind. What each wrote for
 * no one else's eyes holds the word `anasecret` or `mayasecret`.
 */
export async function linkedPair(world) {
  const ana = await world.people.patient({
    name: 'Ana Silva',
    city: 'anasecret town',
    phone: '07700 900123',
  });
  const maya = await world.people.specialist({
    profile: {npi: '1234567893', lat: 53.79915, lng: -1.54712},
  });
  const survey = {survey: {...SURVEY, description: 'anasecret survey'}};
  const past = await completedVisit(world, ana, maya, survey);
  const visit = await ana.bookAndPay(maya, '2027-01-11T10:00:00Z', survey);
  const hold = await ana.book(maya, '2027-01-12T10:00:00Z', survey);
  await maya.ok('changeAppointment', {
    params: {id: past.id},
    body: {notes: 'mayasecret notes'},
  });
  const photo = await uploadPicture(ana);
  await ana.ok('attachPhoto', {
    params: {id: visit.id},
    body: {clientId: randomUUID(), mediaId: photo.id},
  });

  const timeOff = await maya.ok('addTimeOff', {
    body: {startDate: '2027-01-20', endDate: '2027-01-21'},
  });
  const block = await maya.ok('addBlock', {
    body: {
      start: '2027-01-13T10:00:00Z',
      end: '2027-01-13T11:00:00Z',
      label: 'mayasecret block',
    },
  });
  const extraHours = await maya.ok('addExtraHours', {
    body: {date: '2027-01-14', startTime: '18:00', endTime: '19:00'},
  });

  const weekly = await maya.ok('addBlock', {
    body: {
      start: '2027-01-14T12:00:00Z',
      end: '2027-01-14T13:00:00Z',
      label: 'mayasecret meeting',
      repeat: {everyWeeks: 1},
    },
  });

  const busyCalendar = await addBusyCalendar(
    world,
    maya,
    meeting('22 1600', '1700'),
  );
  const feed = await ana.ok('makeCalendarFeed');

  const child = await ana.addDependant({displayName: 'anasecret child'});
  const {body: course} = await ana.bookCourse(
    maya,
    ['2027-01-18T14:00:00Z', '2027-01-25T14:00:00Z'],
    {...survey, patientId: child.id},
  );
  await ana.pay(course.appointments[0]);
  const entry = await ana.ok('joinWaitlist', {
    body: {
      clientId: randomUUID(),
      serviceId: maya.service.id,
      from: '2027-01-19T00:00:00Z',
      to: '2027-01-20T00:00:00Z',
    },
  });
  const record = await maya.addRecord({
    displayName: 'mayasecret record',
    phone: '0113 496 0999',
  });
  const {body: phoned} = await maya.enter(record, '2027-01-19T10:00:00Z');
  const invitation = await maya.ok('inviteRecord', {params: {id: record.id}});

  const video = await uploadVideo(world, maya);
  const exercise = await maya.ok('createExercise', {
    body: {
      title: 'mayasecret exercise',
      bodyArea: 'knee',
      instructions: 'mayasecret instructions',
      videoId: video.id,
    },
  });
  const plan = await assignPlan(maya, ana, {
    title: 'mayasecret plan',
    items: [{exerciseId: exercise.id, sets: 1, reps: 10, restSec: 0}],
  });
  await ana.ok('logSession', {
    body: logFor(plan, {completedItems: 1, totalItems: 1}),
  });

  const [thread] = (await ana.ok('listThreads')).items;
  const chatImage = await uploadPicture(ana);
  for (const [sender, content] of [
    [maya, {text: 'mayasecret message'}],
    [ana, {text: 'anasecret message', mediaId: chatImage.id}],
  ]) {
    await sender.ok('sendMessage', {
      params: {id: thread.id},
      body: {clientId: randomUUID(), ...content},
    });
    await sender.ok('updateNotificationSettings', {
      body: {clientId: randomUUID(), visitReminders: false},
    });
  }
  return {
    ana,
    maya,
    past,
    visit,
    hold,
    photo,
    timeOff,
    block,
    extraHours,
    weekly,
    busyCalendar,
    feed,
    child,
    course,
    entry,
    record,
    phoned,
    invitation,
    video,
    exercise,
    plan,
    thread,
    chatImage,
  };
}
