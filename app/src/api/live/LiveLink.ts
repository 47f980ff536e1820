import type {Result} from '@physio/client';
import {
  MAX_WATCHED_DIARIES,
  type Ack,
  type ChatEventName,
  type ChatEventOf,
  type ChatMessage,
  type ChatReplies,
  type ClientEvents,
  type ReadReceipt,
  type ServerEvents,
} from '@physio/contract';
import {io, type Socket} from 'socket.io-client';
import {hasNetwork} from '@/lib/network';
import {serverAddress} from '@/lib/serverAddress';
import {TAG_TYPES, type Tag} from '../baseApi';
import {call} from '../call';
import {signedOut, tokenKeeper} from '../session/TokenKeeper';
import {ACCOUNT_TAGS, appointmentTags, diaryTags, PATIENT_TAGS} from '../tags';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 30_000;
const ACK_WAIT_MS = 5000;

interface Ports {
  onStale: (tags: Tag[]) => void;
  /** Anything may have changed while the socket was down. */
  onConnect: () => void;
  onMessage: (message: ChatMessage) => void;
  onReceipt: (receipt: ReadReceipt) => void;
  onCallWait: () => void;
}

/** The socket. Apart from chat, its events only say what to read again. */
export class LiveLink {
  private socket: Socket<ServerEvents, ClientEvents> | null = null;
  private readonly watched: string[] = [];
  private refusals = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly ports: Ports) {}

  open(): void {
    this.close();
    const {onStale, onConnect, onMessage, onReceipt} = this.ports;
    const socket: Socket<ServerEvents, ClientEvents> = io(serverAddress(), {
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: LONGEST_WAIT_MS,
      auth: send =>
        void tokenKeeper
          .authorised(async token => ({data: token}))
          .then(({data: token}) => send({token})),
    });
    socket.on('connect', () => {
      this.refusals = 0;
      this.sendWatched();
      onConnect();
    });
    socket.on('disconnect', () => this.recover(socket));
    socket.on('connect_error', () => this.recover(socket));
    socket.on('account:changed', () => onStale(ACCOUNT_TAGS));
    socket.on('workouts:changed', () => onStale(['Plans', 'Patients']));
    socket.on('inbox:changed', () => onStale(['Inbox']));
    socket.on('calendars:changed', () => onStale(['Calendars']));
    socket.on('patients:changed', () => onStale(PATIENT_TAGS));
    socket.on('waitlist:changed', () => onStale(['Waitlist', 'Diary']));
    socket.on('diary:changed', event => onStale(diaryTags(event.specialistId)));
    socket.on('appointment:changed', event =>
      onStale(appointmentTags(event.appointmentId)),
    );
    socket.on('contact:deleted', () => onStale([...TAG_TYPES]));
    socket.on('message:new', onMessage);
    socket.on('message:read', onReceipt);
    socket.on('room:waiting', this.ports.onCallWait);
    this.socket = socket;
  }

  close(): void {
    const {socket} = this;
    this.socket = null;
    clearTimeout(this.timer);
    socket?.disconnect();
  }

  /** Skips the wait between attempts, when the network is known to be back. */
  hurry(): void {
    if (this.socket?.disconnected) this.open();
  }

  /** Returns the function that ends the watch. */
  watch(specialistId: string): () => void {
    this.watched.push(specialistId);
    this.sendWatched();
    return () => {
      this.watched.splice(this.watched.lastIndexOf(specialistId), 1);
      this.sendWatched();
    };
  }

  /** The server's ack. While the socket is down or silent, `overHttp` does the same. */
  async ask<Name extends ChatEventName>(
    name: Name,
    event: ChatEventOf<Name>,
    overHttp: () => Promise<Result<ChatReplies[Name]>>,
  ): Promise<Result<ChatReplies[Name]>> {
    const socket: Socket | null = this.socket;
    if (!socket?.connected || !hasNetwork()) return overHttp();
    const asker = tokenKeeper.identity.get();
    const ack = (await socket
      .timeout(ACK_WAIT_MS)
      .emitWithAck<string>(name, event)
      .catch(() => null)) as Ack<ChatReplies[Name]> | null;
    if (tokenKeeper.identity.get() !== asker) return signedOut();
    return ack && ack.error?.code !== 'unavailable' ? ack : overHttp();
  }

  private sendWatched(): void {
    if (!this.socket?.connected) return;
    const specialistIds = [...new Set(this.watched)].slice(
      -MAX_WATCHED_DIARIES,
    );
    this.socket.emit('diary:watch', {specialistIds});
  }

  /** The library reconnects by itself, except when the server turned it away. */
  private recover(socket: Socket<ServerEvents, ClientEvents>): void {
    if (socket.active || socket !== this.socket) return;
    const wait = FIRST_WAIT_MS * 2 ** this.refusals++;
    this.timer = setTimeout(
      // An HTTP call tells a spent token, which it renews, from an ended session.
      () =>
        void call('getMe', {}).then(() => {
          if (socket === this.socket) socket.connect();
        }),
      Math.min(wait, LONGEST_WAIT_MS),
    );
  }
}
