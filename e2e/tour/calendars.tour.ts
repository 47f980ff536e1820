import {addBusyCalendar, meeting} from '../../server/test/support/calendars';
import {field, mentioned, press} from '../steps/controls';
import {expect, test} from '../support/fixtures';
import {inspect} from './inspect';

test('other calendars', async ({open, world, people}) => {
  const maya = await people.specialist();
  const page = await open(maya);
  await page.goto(`${world.url}/app/settings/calendars`);
  await press(page, 'Make a private link');
  await expect(mentioned(page, 'calendar-feeds')).toBeVisible();
  await inspect(page, 'calendars-feed');

  await press(page, 'Add a calendar');
  await field(page, 'Calendar address').fill('my calendar');
  await press(page, 'Add calendar');
  await inspect(page, 'calendars-add');

  await addBusyCalendar(
    world,
    maya,
    meeting('11 1000', '1100'),
    'DTSTART:soon',
  );
  await addBusyCalendar(world, maya);
  await world.query(`update busy_calendars
    set name = 'Hospital rota', url = 'https://calendar.hospital.example/calendar.ics', failure = 'not_found', failing_since = read_at
    where busy_count = 0`);
  await page.reload();
  await expect(mentioned(page, 'Hospital rota')).toBeVisible();
  await inspect(page, 'calendars-busy');
});
