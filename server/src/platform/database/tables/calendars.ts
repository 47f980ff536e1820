import type {ReadFailureCause} from '@physio/contract';
import type {Generated, GeneratedAlways} from 'kysely';
import type {Owned} from './booking';

export interface CalendarTables {
  calendarFeeds: {userId: string; token: string};
  busyCalendars: Owned & {
    seq: GeneratedAlways<number>;
    url: string;
    name: string | null;
    dueAt: Date;
    readsBegun: Generated<number>;
    lastReadStored: Generated<number>;
    readAt: Date;
    timesDigest: string;
    busyCount: number;
    unreadableCount: number;
    failure: ReadFailureCause | null;
    failingSince: Date | null;
    failureTold: Generated<boolean>;
  };
}
