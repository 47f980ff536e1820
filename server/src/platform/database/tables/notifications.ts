import type {
  NotificationEvent,
  NotificationKind,
  VisitReminderEvent,
} from '@physio/contract';
import type {Generated, GeneratedAlways} from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    /** The inbox's order. */
    seq: GeneratedAlways<number>;
    userId: string;
    kind: NotificationKind;
    event: NotificationEvent;
    refId: string;
    fromId: string | null;
    /** The person treated, unless that is an account's holder. */
    patientId: string | null;
    /** The visits of one course, where the entry is about several. */
    visitIds: string[] | null;
    startsAt: Date | null;
    formerStart: Date | null;
    /** The inbox does not list it. */
    mailOnly: Generated<boolean>;
    sentAt: Date;
    readAt: Date | null;
  };
  mailOutbox: {
    notificationId: string;
    userId: string;
    attempts: Generated<number>;
    dueAt: Date;
  };
  notificationSettings: {
    userId: string;
    visitReminders: Generated<boolean>;
    workoutReminders: Generated<boolean>;
    email: Generated<boolean>;
  };
  visitReminders: {
    appointmentId: string;
    event: VisitReminderEvent;
    dueAt: Date;
  };
  workoutReminders: {
    userId: string;
    dueAt: Date | null;
    /** The patient's date at the last reminder. */
    lastDate: string | null;
  };
}
