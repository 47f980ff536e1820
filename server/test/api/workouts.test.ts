import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {BUILT_IN_EXERCISES} from '../../src/workouts/catalogue';
import {listenAs} from '../support/sockets';
import {at, refusal, test as base} from '../support/useWorld';
import {uploadVideo} from '../support/linkedPair';
import {PASSWORD} from '../support/people';
import {postOffice} from '../support/postOffice';
import {assignEarlier, assignPlan, logFor, planFor} from '../support/workouts';

const test = base.extend({
  maya: ({people}, provide) => people.specialist().then(provide),
  async ana({people, maya}, provide) {
    const ana = await people.patient();
    await ana.bookAndPay(maya, at('20 10:00'));
    await provide(ana);
  },
});

const log = (patient, plan, details = {}) =>
  patient.ok('logSession', {body: logFor(plan, details)});
const archive = (person, {id}) =>
  person.call('archivePlan', {params: {id}, body: {status: 'archived'}});
const detail = (specialist, {id}) =>
  specialist.ok('getPatient', {params: {id}});

async function everyPage(person, name, query = {}) {
  const items = [];
  let cursor;
  do {
    const page = await person.ok(name, {query: {...query, cursor, limit: 2}});
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

test('the library is listed by body area, and its clips are public', async ({
  world,
  maya,
}) => {
  const all = await everyPage(maya, 'listExercises');
  expect(new Set(all.map(({id}) => id)).size).toBe(BUILT_IN_EXERCISES.length);
  const knee = await everyPage(maya, 'listExercises', {bodyArea: 'knee'});
  expect(knee.map(({bodyArea}) => bodyArea)).toEqual(['knee', 'knee']);
  const clip = await fetch(world.url + knee[0].videoUrl, {
    headers: {range: 'bytes=4-7'},
  });
  expect([clip.status, await clip.text()]).toEqual([206, 'ftyp']);
  expect((await fetch(`${world.url}/clips/no-such.mp4`)).status).toBe(404);
});

test('a plan and a log that are sent again are stored once, and both sides hear', async ({
  ana,
  maya,
}) => {
  const sockets = await Promise.all([listenAs(ana), listenAs(maya)]);
  const thrice = (person, name, body) =>
    Promise.all([1, 2, 3].map(() => person.ok(name, {body})));
  const wanted = planFor(ana, {clientId: randomUUID()});
  wanted.items.reverse();
  const [plan] = await thrice(maya, 'createPlan', wanted);
  await thrice(ana, 'logSession', logFor(plan));

  expect((await ana.ok('listPlans')).items).toMatchObject([
    {
      status: 'active',
      completedByDate: {'2027-01-06': 3},
      items: wanted.items.map((item, order) => ({
        ...item,
        order,
        holdSec: null,
        exercise: {id: item.exerciseId},
      })),
    },
  ]);
  expect((await maya.ok('listSessionLogs')).items).toMatchObject([
    {planId: plan.id, completedItems: 3, totalItems: 3, pain: 3},
  ]);
  expect((await ana.ok('listNotifications')).items).toContainEqual(
    expect.objectContaining({kind: 'workout', refId: plan.id}),
  );
  for (const {heard, watch} of sockets) {
    await watch();
    expect(heard.filter(([name]) => name === 'workouts:changed')).toHaveLength(
      2,
    );
  }
});

test('only a paid visit links a pair, and others see nothing', async ({
  people,
  ana,
  maya,
}) => {
  const [tom, lena] = await Promise.all([
    people.patient(),
    people.specialist(),
  ]);
  await tom.book(maya, at('20 11:00'));
  await ana.book(maya, at('21 11:00'));
  await ana.bookAndPay(lena, at('22 10:00'));
  const plan = await assignPlan(maya, ana);
  await log(ana, plan);

  const refused = await Promise.all([
    maya.call('createPlan', {body: planFor(tom)}),
    maya.call('getPatient', {params: {id: tom.id}}),
    maya.call('listPatientSurveys', {params: {id: tom.id}}),
    tom.call('getPlan', {params: {id: plan.id}}),
    tom.call('logSession', {body: logFor(plan)}),
    lena.call('getPlan', {params: {id: plan.id}}),
    archive(lena, plan),
    archive(ana, plan),
  ]);
  expect(refused.map(({status}) => status)).toEqual(refused.map(() => 404));
  for (const name of ['listPlans', 'listSessionLogs'] as const) {
    for (const other of [tom, lena])
      expect(await everyPage(other, name, {patientId: ana.id})).toEqual([]);
  }
  expect(await detail(lena, ana)).toMatchObject({
    adherence: {percent: null},
    painTrend: [],
  });
  expect(await everyPage(maya, 'listPatients')).toMatchObject([{id: ana.id}]);
  expect(
    (await maya.ok('listPatientSurveys', {params: {id: ana.id}})).items,
  ).toMatchObject([{start: at('20 10:00'), bodyArea: 'knee', pain: 6}]);
});

test('bad plans and logs name their field', async ({ana, maya}) => {
  const [item] = planFor(ana).items;
  const plan = await assignPlan(maya, ana);
  const badPlans = [
    ['endDate', {endDate: '2027-01-05'}],
    ['endDate', {endDate: '2028-01-07'}],
    ['startDate', {startDate: 'soon'}],
    ['weekdays', {weekdays: []}],
    ['weekdays', {weekdays: [1], endDate: '2027-01-10'}],
    ['items', {items: []}],
    ['items.0.reps', {items: [{...item, holdSec: 20}]}],
    ['items.0.reps', {items: [{...item, reps: null}]}],
    [
      'items.1.exerciseId',
      {items: [item, {...item, exerciseId: randomUUID()}]},
    ],
  ] as const;
  for (const [field, details] of badPlans) {
    const {body} = await maya.call('createPlan', {body: planFor(ana, details)});
    expect(Object.keys(body.fields)).toEqual([field]);
  }
  const badLogs = {
    date: '2027-01-08',
    completedItems: 4,
    doneItems: [0, 0, 1],
    pain: 11,
    difficulty: 0,
  };
  for (const [field, value] of Object.entries(badLogs)) {
    expect(
      await ana.call('logSession', {body: logFor(plan, {[field]: value})}),
    ).toMatchObject(
      refusal(400, 'invalid_input', {fields: {[field]: expect.any(String)}}),
    );
  }
});

test('patients who fall behind come first on any page, and a search reaches them all', async ({
  world,
  people,
  ana,
  maya,
}) => {
  const names = ['Zoë Lind', 'Bea Lind', 'Yusuf Ali', 'Abe Cole', 'Walt Ross'];
  const linked = [];
  for (const [index, name] of names.entries()) {
    linked.push(await people.patient({name}));
    await linked[index].bookAndPay(maya, at(`21 1${index}:00`));
  }
  const [zoe, , yusuf, , walt] = linked;
  for (const behind of [zoe, walt])
    await assignEarlier(world, maya, behind, {startDate: '2027-01-01'});
  await assignPlan(maya, ana);
  // Nobody misses the days before they were given a plan.
  await assignPlan(maya, yusuf, {startDate: '2027-01-01'});
  const listed = async (search?: string) =>
    (await everyPage(maya, 'listPatients', {search})).map(
      ({displayName, adherence}) => [displayName, adherence.percent],
    );

  expect(await listed()).toEqual([
    ['Walt Ross', 0],
    ['Zoë Lind', 0],
    ['Ana Silva', null],
    ['Yusuf Ali', null],
    ['Abe Cole', null],
    ['Bea Lind', null],
  ]);
  expect(await listed('LIND')).toEqual([
    ['Zoë Lind', 0],
    ['Bea Lind', null],
  ]);
  expect(await listed(' lind  zoe')).toEqual([['Zoë Lind', 0]]);
  expect(await listed('%')).toEqual([]);
});

test("adherence and the plan's end follow the patient's calendar", async ({
  world,
  ana,
  maya,
}) => {
  await ana.ok('updateMe', {body: {timeZone: 'America/Los_Angeles'}});
  const plan = await assignEarlier(world, maya, ana, {
    startDate: '2026-12-28',
    endDate: '2027-01-06',
  });
  await log(ana, plan, {date: '2026-12-31', pain: 7});
  await log(ana, plan, {date: '2027-01-04', completedItems: 2, pain: 4});
  await log(ana, plan, {date: '2027-01-04', completedItems: 1, pain: 5});
  const standing = async () => {
    const [{adherence, activePlans}] = await everyPage(maya, 'listPatients');
    const {status} = await ana.ok('getPlan', {params: {id: plan.id}});
    for (const stage of ['active', 'ended']) {
      const plans = await everyPage(maya, 'listPlans', {
        patientId: ana.id,
        stage,
      });
      expect(plans).toHaveLength(
        Number((stage === 'active') === (status === 'active')),
      );
    }
    return [...Object.values(adherence), activePlans, status];
  };

  world.clock.set(at('07 07:59'));
  expect(await standing()).toEqual([5, 18, 27, 1, 'active']);
  world.clock.set(at('07 08:00'));
  expect(await standing()).toEqual([2, 18, 11, 0, 'finished']);
  world.clock.set(at('13 08:00'));
  expect(await standing()).toEqual([0, 0, null, 0, 'finished']);
  expect((await detail(maya, ana)).painTrend).toEqual([
    {date: '2026-12-31', pain: 7},
    {date: '2027-01-04', pain: 5},
  ]);
  const logs = await everyPage(maya, 'listSessionLogs', {planId: plan.id});
  expect(logs.map(({pain}) => pain)).toEqual([5, 4, 7]);
  const within = (from, to) => everyPage(maya, 'listPlanSchedules', {from, to});
  const [january] = await within('2027-01-01', '2027-01-31');
  expect(january.completedByDate).toEqual({'2027-01-04': 2});
  expect(await within('2027-01-07', '2027-01-31')).toEqual([]);
});

test('an archived plan asks for nothing more, and still takes a late log', async ({
  world,
  ana,
  maya,
}) => {
  const plan = await assignPlan(maya, ana);
  world.clock.set(at('08 09:00'));
  await archive(maya, plan);
  world.clock.set(at('11 09:00'));
  expect((await archive(maya, plan)).body).toMatchObject({
    status: 'archived',
    archivedOn: '2027-01-08',
  });
  await log(ana, plan, {date: '2027-01-07'});
  expect(await detail(maya, ana)).toMatchObject({
    activePlans: 0,
    adherence: {completedItems: 3, scheduledItems: 6, percent: 50},
  });
});

test("a day's sessions add up by their exercises, for a dependant too", async ({
  ana,
  maya,
}) => {
  const noah = await ana.addDependant();
  await ana.bookAndPay(maya, at('21 10:00'), {patientId: noah.id});
  const plan = await assignPlan(maya, noah);
  async function after(doneItems: number[]) {
    await log(ana, plan, {completedItems: doneItems.length, doneItems});
    const [read] = (await ana.ok('listPlans')).items;
    const {adherence} = await detail(maya, noah);
    expect(read.patientName).toBe(noah.displayName);
    return [read.doneItemsByDate['2027-01-06'], adherence.percent];
  }

  expect(await after([1, 0])).toEqual([[0, 1], 66]);
  expect(await after([1])).toEqual([[0, 1], 66]);
  expect(await after([2])).toEqual([undefined, 100]);
  expect((await detail(maya, ana)).adherence.percent).toBeNull();
  expect(
    await maya.call('createPlan', {body: planFor(await maya.addRecord())}),
  ).toMatchObject(refusal(409, 'action_not_allowed'));
});

test('a patient is told to stop an archived plan, and when plans go with an account', async ({
  world,
  ana,
  maya,
}) => {
  const office = await postOffice(world);
  const [plan, over] = [
    await assignPlan(maya, ana),
    await assignPlan(maya, ana, {
      startDate: '2027-01-01',
      endDate: '2027-01-05',
    }),
  ];
  async function aboutPlans() {
    await world.runDueWork();
    const {items} = await ana.ok('listNotifications');
    return {
      events: items.filter(it => it.kind === 'workout').map(it => it.event),
      mails: office.mails.filter(mail => /workout/i.test(mail.subject)),
    };
  }

  for (const each of [plan, plan, over]) await archive(maya, each);
  expect(await aboutPlans()).toMatchObject({
    events: ['plan_changed', 'plan_assigned', 'plan_assigned'],
    mails: [{to: ana.email, text: expect.stringContaining('do not go on')}],
  });

  await maya.ok('deleteAccount', {body: {currentPassword: PASSWORD}});
  const {events, mails} = await aboutPlans();
  expect(events).toEqual(['plans_erased']);
  expect(mails[1].subject).toBe('Workout plans have been removed');
  expect(JSON.stringify(mails)).not.toContain('Knee');
});

test("a rejection stops the specialist's active plans and their reminders, and nobody else's", async ({
  world,
  people,
  ana,
  maya,
}) => {
  const tom = await people.specialist({name: 'Tom Reyes'});
  const ben = await people.patient({name: 'Ben Cole'});
  await ben.bookAndPay(tom, at('20 10:00'));
  await assignPlan(tom, ben);
  const active = await assignPlan(maya, ana);
  const over = await assignPlan(maya, ana, {
    startDate: '2027-01-01',
    endDate: '2027-01-05',
  });

  await people.judge(maya, {status: 'rejected'});
  await people.judge(maya, {status: 'rejected', reason: 'No licence'});
  world.clock.set(at('07 18:01'));
  await world.runDueWork();

  const statusOf = async ({id}) =>
    (await ana.ok('getPlan', {params: {id}})).status;
  expect(await statusOf(active)).toBe('archived');
  expect(await statusOf(over)).toBe('finished');
  const aboutPlans = async person =>
    (await person.news()).filter(event => /plan_changed|workout/.test(event));
  expect(await aboutPlans(ana)).toEqual(['plan_changed']);
  expect(await aboutPlans(ben)).toEqual(['workout_due']);
});

test("an own exercise's text is corrected in the plans that have it, and a built-in one's is not", async ({
  world,
  ana,
  maya,
}) => {
  const videoId = (await uploadVideo(world, maya)).id;
  const {id} = await maya.ok('createExercise', {
    body: {
      title: 'Squat',
      bodyArea: 'knee',
      instructions: 'Go 90 cm down.',
      videoId,
    },
  });
  await assignPlan(maya, ana, {
    items: [{exerciseId: id, sets: 1, reps: 5, restSec: 0}],
  });
  const edit = (exerciseId: string, body: object) =>
    maya.call('updateExercise', {params: {id: exerciseId}, body});

  await edit(id, {instructions: 'Go 9 cm down.'});
  expect((await edit(id, {})).status).toBe(200);
  expect((await edit(id, {title: ' '})).body.fields).toHaveProperty('title');
  expect((await edit(BUILT_IN_EXERCISES[0].id, {title: 'Mine'})).status).toBe(
    404,
  );
  expect((await ana.ok('listPlans')).items[0].items[0].exercise).toMatchObject({
    title: 'Squat',
    instructions: 'Go 9 cm down.',
  });
});
