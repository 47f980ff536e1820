import {calendarLimits, type ReadFailureCause} from '@physio/contract';

/** None quotes the address or the file, since both are private. */
export const FAILURE_MESSAGES: Record<ReadFailureCause, string> = {
  not_https:
    'This address is not encrypted. Use one that starts with https:// or webcal://',
  not_public:
    'This address leads to a private network. Only the server’s operator can allow such a host',
  unknown_host: 'The host in this address was not found. Check its spelling',
  no_connection:
    'The calendar’s server could not be reached, or broke off its answer',
  bad_certificate:
    'The calendar’s server has no valid certificate, so the connection is not safe',
  bad_redirect: 'This address redirects too often, or to no web address',
  not_found:
    'The calendar was not found at this address (404). It may have been reset, or no longer be published',
  needs_sign_in:
    'This address asks for a sign-in. Use the calendar’s secret or published address',
  host_error: 'The calendar’s server answered with an error. Try again later',
  too_large: `This calendar is too large. The limit is ${calendarLimits.megabytes} MB`,
  too_slow: `This calendar took too long to read. The limit is ${calendarLimits.readSec} seconds`,
  web_page:
    'This is a web page, not a calendar. Use the iCal or ICS address, which often ends in .ics',
  not_a_calendar:
    'This is not a calendar. Use the iCal or ICS address, which often ends in .ics',
  incomplete: 'The calendar’s file breaks off before its end. Try again later',
  too_complex:
    'This calendar’s events repeat too often to be worked out. Look for one that repeats every minute or second',
};

/** A read of an outside calendar that failed through no fault of this server. */
export class ReadFailure extends Error {
  constructor(override readonly cause: ReadFailureCause) {
    super(FAILURE_MESSAGES[cause]);
  }
}
