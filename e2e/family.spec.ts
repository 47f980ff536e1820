import {bookingAt, fillSurvey, MONDAY_AT_TEN} from './steps/booking';
import {
  button,
  card,
  field,
  mentioned,
  press,
  sheet,
  shown,
  tab,
} from './steps/controls';
import {expect, test} from './support/fixtures';

const service = {priceMinor: 0};

async function addChild(page, name: string, year: string) {
  await button(page, 'Someone else').click();
  await field(page, 'Their name').fill(name);
  await field(page, 'Their year of birth').fill(year);
  await press(sheet(page, 'Add someone'), 'Add');
}

test('a parent books two children in a row, is asked who it is for, and is warned of two at once', async ({
  people,
  open,
  world,
}) => {
  const [ana, maya] = [
    await people.patient(),
    await people.specialist({service}),
  ];
  const page = await open(ana, {at: bookingAt(maya)});
  await expect(shown(page, 'For Ana Silva')).toBeVisible();
  await addChild(page, 'Noah Silva', '2999');
  await expect(sheet(page, 'Add someone').getByRole('alert')).toBeVisible();
  await field(page, 'Their year of birth').fill(' 2019 ');
  await press(sheet(page, 'Add someone'), 'Add');
  await expect(page.getByRole('radio', {name: 'Noah Silva'})).toBeChecked();
  await fillSurvey(page);
  await button(page, 'Book visit').click();

  await button(page, 'Book Mon 11 Jan, 11:00').click();
  await fillSurvey(page);
  await button(page, 'Book visit').click();
  await expect(shown(page, 'Choose who it is for').first()).toBeInViewport();
  // The child and the booking both wait, and go out in order.
  await page.context().setOffline(true);
  await addChild(page, 'Mia Silva', '2021');
  await button(page, 'Book visit').click();
  await expect(card(page, /^Follow-up visit with Maya/)).toContainText(
    'Not sent yet',
  );
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await maya.ok('listAppointments')).items)
    .toMatchObject([
      {patientName: 'Noah Silva', accountName: 'Ana Silva'},
      {patientName: 'Mia Silva', accountName: 'Ana Silva'},
    ]);
  await expect(card(page, 'Next appointment • for Noah Silva')).toBeVisible();

  const tom = await people.specialist({name: 'Tom Reyes', service});
  await page.goto(`${world.url}/app/${bookingAt(tom)}`);
  await page.getByRole('radio', {name: 'Mia Silva'}).click();
  await fillSurvey(page);
  await button(page, 'Book visit').click();
  await expect(sheet(page, 'Two visits at one time?')).toContainText(
    'Noah Silva is with Maya Okafor',
  );
  await button(page, 'Book anyway').click();
  await expect(shown(page, 'Request sent')).toBeVisible();

  await page.goto(`${world.url}/app/settings/family`);
  await expect(shown(page, 'Born 2021')).toBeVisible();
  await button(page, 'Erase Mia Silva').click();
  await press(sheet(page, 'Erase Mia Silva?'), 'Erase');
  await expect(shown(page, 'Born 2021')).toBeHidden();
  expect((await tom.ok('listAppointments')).items).toMatchObject([
    {status: 'cancelled', patientErased: true},
  ]);
});

test('an invited patient sees their visit only once approved, and is then asked for the survey', async ({
  people,
  open,
}) => {
  const [ana, maya] = [
    await people.patient(),
    await people.specialist({profile: {phone: '0113 496 0123'}}),
  ];
  const record = await maya.addRecord({displayName: 'A. Silva'});
  const {body: visit} = await maya.enter(record, MONDAY_AT_TEN);
  const {url} = await maya.ok('inviteRecord', {params: {id: record.id}});
  const page = await open(ana, {at: url.split('/app/')[1]});
  await button(page, 'Accept the invitation').click();
  await expect(shown(page, 'Waiting for Maya Okafor')).toBeVisible();
  await button(page, 'Go to Home').click();
  await expect(shown(page, 'No appointments')).toBeVisible();

  await maya.ok('mergeRecord', {
    params: {id: record.id},
    body: {intoId: ana.id},
  });
  await expect(button(card(page, 'Next appointment'), 'Call')).toBeVisible();
  await button(page, /^Describe the injury/).click();
  await fillSurvey(page);
  await button(page, 'Send answers').click();
  await expect(mentioned(page, '0113 496 0123')).toBeVisible();
  expect((await maya.appointment(visit)).survey).toMatchObject({pain: 7});

  await button(page, 'Back').click();
  await tab(page, 'Calendar').click();
  await tab(page, 'Coming').click();
  await expect(button(page, /^Maya Okafor.*Mon 11 Jan/)).toBeVisible();
});
