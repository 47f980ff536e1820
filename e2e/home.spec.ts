import {button, card, heading, sheet} from './steps/controls';
import {expectLive} from './steps/device';
import {expect, test} from './support/fixtures';

test('Home leads to an unpaid hold, and from a cancelled visit back to the picker', async ({
  open,
  people,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, '2027-01-11T10:00:00Z');
  await ana.book(maya, '2027-01-12T14:00:00Z');
  const page = await open(ana);
  await expect(card(page, 'Next appointment')).toContainText(
    'Mon 11 Jan, 10:00',
  );

  await card(page, 'Held for you until 09:15')
    .getByRole('button', {name: 'Pay now'})
    .click();
  await expect(heading(page, 'Payment')).toBeVisible();
  await page.goBack();

  await maya.change(visit, {status: 'cancelled'});
  await expect(card(page, 'Your visit will not take place')).toContainText(
    'Refunded • £48',
  );
  await expect(card(page, 'Next appointment')).toBeHidden();
  await button(page, 'Pick another time').click();
  await expect(heading(page, 'Specialist')).toBeVisible();
});

test('Home stays live after the socket ends with its token, and offers the last visit again', async ({
  open,
  people,
  world,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  await ana.bookAndPay(maya, '2027-01-07T10:00:00Z');
  const page = await open(ana);
  const next = card(page, 'Next appointment');
  await expect(next).toBeVisible();
  await expectLive(world);

  world.clock.set('2027-01-08T09:00:00Z');
  world.ctx.live.disconnectSockets(true);
  await expect(card(page, 'Last visit')).toContainText('Thu 7 Jan');
  await expectLive(world);
  await ana.bookAndPay(maya, '2027-01-11T10:00:00Z');
  await expect(next).toContainText('Mon 11 Jan, 10:00');

  await button(page, 'Book again').click();
  await expect(page.getByRole('textbox', {name: /What happened/})).toHaveValue(
    'Twisted it on the stairs.',
  );
});

test('each cancelled visit keeps its notice until it is made up for or dismissed, and a completed one asks for a review', async ({
  open,
  people,
  travelTo,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const seen = await ana.bookAndPay(maya, '2027-01-06T12:00:00Z');
  for (const date of [11, 12, 13])
    await ana.bookAndPay(maya, `2027-01-${date}T10:00:00Z`);
  await maya.ok('addTimeOff', {
    body: {
      startDate: '2027-01-11',
      endDate: '2027-01-13',
      overVisits: 'cancel',
      cancelVisitIds: (await ana.ok('listAppointments')).items
        .slice(1)
        .map(({id}) => id),
    },
  });
  await travelTo('2027-01-06T14:00:00Z');
  await maya.change(seen, {status: 'completed'});
  const page = await open(ana);
  const notices = card(page, 'Your visit will not take place');
  await expect(notices).toHaveCount(3);

  await ana.bookAndPay(maya, '2027-01-14T10:00:00Z');
  await expect(notices).toHaveCount(2);
  await button(page, 'Dismiss the notice about Mon 11 Jan').click();
  await expect(notices).toHaveText([/Tue 12 Jan/]);

  await button(page, 'Leave a review').click();
  await expect(sheet(page, 'Review Maya Okafor')).toBeVisible();
});
