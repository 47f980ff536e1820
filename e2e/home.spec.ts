import {expect, test} from './support/fixtures';

test('Home leads to an unpaid hold, and from a cancelled visit back to the picker', async ({
  open,
  people,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, '2027-01-11T10:00:00Z');
  await ana.book(maya, '2027-01-12T14:00:00Z');
  const page = await open(ana);
  const card = (name: string) => page.getByRole('group', {name});
  await expect(card('Next appointment')).toContainText('Mon 11 Jan, 10:00');

  await card('Held for you until 09:15')
    .getByRole('button', {name: 'Pay now'})
    .click();
  await expect(page.getByRole('heading', {name: 'Payment'})).toBeVisible();
  await page.goBack();

  await maya.change(visit, {status: 'cancelled'});
  await expect(card('Your visit will not take place')).toContainText(
    'Refunded • £48',
  );
  await expect(card('Next appointment')).toBeHidden();
  await page.getByRole('button', {name: 'Pick another time'}).click();
  await expect(page.getByRole('heading', {name: 'Specialist'})).toBeVisible();
});

test('Home stays live after the socket ends with its token, and offers the last visit again', async ({
  open,
  people,
  world,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  await ana.bookAndPay(maya, '2027-01-07T10:00:00Z');
  const page = await open(ana);
  const next = page.getByRole('group', {name: 'Next appointment'});
  await expect(next).toBeVisible();
  await expect.poll(() => world.ctx.live.sockets.sockets.size).toBe(1);

  world.clock.set('2027-01-08T09:00:00Z');
  world.ctx.live.disconnectSockets(true);
  await expect(page.getByRole('group', {name: 'Last visit'})).toContainText(
    'Thu 7 Jan',
  );
  await expect.poll(() => world.ctx.live.sockets.sockets.size).toBe(1);
  await ana.bookAndPay(maya, '2027-01-11T10:00:00Z');
  await expect(next).toContainText('Mon 11 Jan, 10:00');

  await page.getByRole('button', {name: 'Book again'}).click();
  await expect(page.getByRole('textbox', {name: /What happened/})).toHaveValue(
    'Twisted it on the stairs.',
  );
});
