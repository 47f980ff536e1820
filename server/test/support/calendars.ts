import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';

/** A file of events, each given as its lines with spaces between them. A `~` stands for a space. */
export function calendarOf(...events: string[]) {
  const lines = events.flatMap((event, index) =>
    event.startsWith('BEGIN:')
      ? event
      : `BEGIN:VEVENT ${/\bUID:/.test(event) ? '' : `UID:${index}`} SUMMARY:mayasecret~title ${event} END:VEVENT`,
  );
  return ['BEGIN:VCALENDAR VERSION:2.0', ...lines, 'END:VCALENDAR\r\n']
    .join(' ')
    .replace(/ +/g, '\r\n')
    .replaceAll('~', ' ');
}

/** `meeting('11 0900', '1000')` is that day and time of January 2027, in UTC. */
export function meeting(dayAndTime: string, endTime: string) {
  const [day, time] = dayAndTime.split(' ');
  return `DTSTART:202701${day}T${time}00Z DTEND:202701${day}T${endTime}00Z`;
}

type Page = string | Buffer | ((response: http.ServerResponse) => unknown);

/** A web server on loopback. A path that is not in `pages` gets 404. */
export async function calendarHost() {
  const pages: Record<string, Page> = {};
  const counts = {connections: 0, requests: 0};
  const server = http.createServer(({url}, response) => {
    counts.requests++;
    const page = pages[url.slice(1)];
    if (typeof page === 'function') page(response);
    else response.writeHead(page === undefined ? 404 : 200).end(page);
  });
  server.on('connection', () => counts.connections++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;
  const host = `127.0.0.1:${port}`;
  return {
    ...{pages, counts, host, port},
    /** Returns the page's address. */
    publish(path: string, page: Page) {
      pages[path] = page;
      return `http://${host}/${path}`;
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/** Gives the specialist a calendar whose host has since gone. */
export async function addBusyCalendar({ctx}, specialist, ...events: string[]) {
  const site = await calendarHost();
  ctx.config.calendarHosts = [site.host];
  const url = site.publish('mayasecret.ics', calendarOf(...events));
  const calendar = await specialist
    .ok('addBusyCalendar', {body: {url}})
    .finally(site.close);
  ctx.config.calendarHosts = [];
  return {...calendar, url};
}
