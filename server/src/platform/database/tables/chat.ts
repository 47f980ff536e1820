import type {Generated, GeneratedAlways} from 'kysely';

export interface ChatTables {
  /** The columns that make a pair a thread. */
  pairs: {
    lastSeq: Generated<number>;
    lastMessageAt: Date | null;
    activeAt: GeneratedAlways<Date>;
  };
  messages: {
    id: Generated<string>;
    threadId: string;
    seq: number;
    senderId: string;
    recipientId: string;
    clientId: string;
    text: string | null;
    mediaId: string | null;
    sentAt: Date;
    readAt: Date | null;
  };
}
