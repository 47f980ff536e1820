import {z} from 'zod';
import {APP_ROLES, type Endpoint} from './endpoint';
import {
  byId,
  clientId,
  id,
  idOut,
  instantOut,
  pageOf,
  pageQuery,
  queryNumber,
  text,
  wholeNumber,
} from './fields';

export const chatLimits = {
  messageChars: 2000,
  unreadThreadsShown: 3,
  /** A message that has lain unread for this long is mailed about. */
  mailAfterMin: 15,
} as const;

export const messageSeq = wholeNumber(0, 2 ** 31 - 1);

export const chatMessage = z.object({
  id: idOut,
  threadId: idOut,
  /** Counts a thread's messages from 1, with no holes. It is their one order. */
  seq: z.number(),
  senderId: idOut,
  clientId: idOut,
  text: z.string().nullable(),
  imageUrl: z.string().nullable(),
  sentAt: instantOut,
  readAt: instantOut.nullable(),
});
export type ChatMessage = z.output<typeof chatMessage>;

export const chatThread = z.object({
  id: idOut,
  patientId: idOut,
  specialistId: idOut,
  otherUserId: idOut,
  /** Null once their account is deleted. The thread then takes no messages. */
  otherName: z.string().nullable(),
  otherPhotoUrl: z.string().nullable(),
  lastMessageAt: instantOut.nullable(),
  lastMessage: chatMessage.nullable(),
  lastSeq: z.number(),
  unreadCount: z.number(),
  /** The caller has read everything up to this message. */
  readSeq: z.number(),
  otherReadSeq: z.number(),
});
export type ChatThread = z.output<typeof chatThread>;

export const unreadChats = z.object({
  /** Messages, over all threads. */
  count: z.number(),
  /** The latest few that hold them. */
  threads: z.array(chatThread),
});
export type UnreadChats = z.output<typeof unreadChats>;

export const messageText = text(chatLimits.messageChars);

const messageInput = z
  .object({
    clientId,
    text: messageText.optional(),
    mediaId: id.optional(),
    // Unknown fields are ignored, which here would lose the photo unnoticed.
    imageUrl: z.null("Send the upload's id as mediaId").optional(),
  })
  .refine(input => Boolean(input.text || input.mediaId), {
    path: ['text'],
    error: 'Write a message or add a photo',
  });

export const readReceipt = z.object({
  threadId: idOut,
  readerId: idOut,
  seq: z.number(),
});
export type ReadReceipt = z.output<typeof readReceipt>;

const threadQuery = pageQuery.extend({otherUserId: id.optional()});
export type ThreadQuery = z.output<typeof threadQuery>;

const messageQuery = pageQuery.extend({
  after: queryNumber(messageSeq).optional(),
  before: queryNumber(messageSeq).optional(),
});
export type MessageQuery = z.output<typeof messageQuery>;

/** What a socket may send. */
export const chatEvents = {
  'thread:join': z.object({threadId: id}),
  'message:send': messageInput.safeExtend({threadId: id}),
  'message:read': z.object({threadId: id, seq: messageSeq}),
};
export type ChatEventName = keyof typeof chatEvents;
export type ChatEventOf<Name extends ChatEventName> = z.output<
  (typeof chatEvents)[Name]
>;

export interface ChatReplies {
  'thread:join': ChatThread;
  'message:send': ChatMessage;
  'message:read': ReadReceipt;
}

export const chatEndpoints = {
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: "The caller's threads, latest activity first",
    access: APP_ROLES,
    query: threadQuery,
    reply: pageOf(chatThread),
  },
  getUnreadChats: {
    method: 'GET',
    path: '/me/unread-chats',
    summary: 'How many messages are unread, and where the latest are',
    access: APP_ROLES,
    reply: unreadChats,
  },
  getThread: {
    method: 'GET',
    path: '/threads/:id',
    summary: "One of the caller's threads",
    access: APP_ROLES,
    params: byId,
    reply: chatThread,
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary:
      "A thread's messages, newest first. `after` and `before` bound their `seq`.",
    access: APP_ROLES,
    params: byId,
    query: messageQuery,
    reply: pageOf(chatMessage),
  },
  sendMessage: {
    method: 'POST',
    path: '/threads/:id/messages',
    summary: "The socket's `message:send`, for when the socket is down",
    access: APP_ROLES,
    params: byId,
    body: messageInput,
    reply: chatMessage,
    status: 201,
  },
  readThread: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: "The socket's `message:read`, for when the socket is down",
    access: APP_ROLES,
    params: byId,
    body: z.object({seq: messageSeq}),
    reply: readReceipt,
  },
} as const satisfies Record<string, Endpoint>;
