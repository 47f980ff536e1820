import {
  ROOM_CLOSED,
  ROOM_NAMESPACE,
  roomSignal,
  type RoomClientEvents,
  type RoomServerEvents,
} from '@physio/contract';
import type {Namespace, Socket} from 'socket.io';
import type {Context} from '../platform/context';
import {rooms} from '../platform/live';
import type {Seat, Tickets} from './tickets';
import {announceWait, endWait} from './waiting';

type NoEvents = Record<string, never>;
type RoomNamespace = Namespace<
  RoomClientEvents,
  RoomServerEvents,
  NoEvents,
  {seat: Seat}
>;
type RoomSocket = Socket<
  RoomClientEvents,
  RoomServerEvents,
  NoEvents,
  {seat: Seat}
>;

/** Keeps the other party's inbox in step with whether this seat's owner is waiting. */
function followWaiting(ctx: Context, socket: RoomSocket): void {
  const {seat} = socket.data;
  const warn = (err: unknown): void => ctx.log.warn({err}, 'wait not told');

  endWait(ctx, seat.userId, seat.appointmentId).catch(warn);
  socket.once('waiting', () => {
    const announced = announceWait(ctx, seat).catch(warn);
    socket.once('disconnect', () => {
      announced
        .then(() => endWait(ctx, seat.otherUserId, seat.appointmentId))
        .catch(warn);
    });
  });
}

/** Passes signals between a room's two seats. It keeps no state, so any process can serve either. */
export function serveSignalling(
  ctx: Context,
  {seatFor}: Tickets,
): RoomNamespace {
  const {live, config, log} = ctx;
  const namespace = live.of(ROOM_NAMESPACE) as unknown as RoomNamespace;
  const warn = (err: unknown): void => log.warn({err}, 'ticket not checked');

  namespace.use((socket, next) => {
    seatFor(socket.handshake.auth.ticket).then(
      seat => {
        if (!seat) return next(new Error(ROOM_CLOSED));
        socket.data.seat = seat;
        next();
      },
      (error: unknown) => {
        warn(error);
        next(new Error('unavailable'));
      },
    );
  });

  namespace.on('connection', socket => {
    const {roomId, role, otherName, sessionId} = socket.data.seat;
    const ownSeat = `${roomId}:${role}`;
    const otherSeat = `${roomId}:${role === 'patient' ? 'specialist' : 'patient'}`;

    function dismissIfClosed(): void {
      seatFor(socket.handshake.auth.ticket).then(seat => {
        if (!seat) socket.emit('closed');
      }, warn);
    }

    socket.to(ownSeat).disconnectSockets(true);
    void socket.join([ownSeat, rooms.session(sessionId)]);
    socket.emit('admitted', {role, otherName, iceServers: config.iceServers});
    followWaiting(ctx, socket);

    // Any process may close a seat, and a drop sent from there could overtake the news.
    socket.onAnyOutgoing(event => {
      if (event === 'closed') setImmediate(() => socket.disconnect(true));
    });
    socket.on('signal', input => {
      const {data: signal} = roomSignal.safeParse(input);
      if (signal) socket.to(otherSeat).emit('signal', signal, socket.id);
    });
    socket.conn.on('heartbeat', dismissIfClosed);
    socket.on('disconnect', () => {
      socket.conn.off('heartbeat', dismissIfClosed);
      socket.to(otherSeat).emit('left', socket.id);
    });
  });
  return namespace;
}
