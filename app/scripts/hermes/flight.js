import {instantAt, timeOn} from '@/domain/calendar/wallClock';
import {deviceTimeZone} from '@/lib/locale';

/** The second at which flight.c changes the zone. */
const LANDING = 2_000_000_000;
const DAYS = ['2027-07-14', '2027-01-13', '2027-07-20'];
const {settings} = globalThis;

const blocks = () =>
  DAYS.map(
    day => `${instantAt(day, '14:00')} ${timeOn(day, `${day}T12:00:00Z`)}`,
  );

// The app has been in use, so Hermes has these days in its cache.
blocks();
blocks();
new Date(LANDING * 1000).getHours();
settings.zone = settings.destination;
if (settings.isNoticed) deviceTimeZone();
console.log(blocks().join('\n'));
