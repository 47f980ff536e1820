export const CALENDAR_FILE = {name: 'visit.ics', type: 'text/calendar'};

/** Hands an iCalendar text to the user's calendar. Rejects if nothing takes it. */
export type OpenCalendarFile = (content: string) => Promise<void>;
