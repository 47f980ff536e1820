import type {Authenticate, Context, Identity} from '../platform/context';
import {Refusal} from '../platform/errors';
import {rooms} from '../platform/live';

/** Lets in signed-in sockets, each until its token ends. */
export function guardSockets(
  {live, clock}: Context,
  authenticate: Authenticate,
): void {
  const identities = new WeakMap<object, Identity>();

  live.use((socket, next) => {
    authenticate(socket.handshake.auth.token).then(
      identity => {
        identities.set(socket, identity);
        socket.data.user = {id: identity.id, role: identity.role};
        next();
      },
      (error: unknown) =>
        next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
    );
  });

  live.on('connection', socket => {
    const {id, sessionId, expiresAt} = identities.get(socket)!;
    void socket.join([rooms.user(id), rooms.session(sessionId)]);
    // A session that ended during the handshake found no socket to drop.
    authenticate(socket.handshake.auth.token).catch(() =>
      socket.disconnect(true),
    );
    const expiry = setTimeout(
      () => socket.disconnect(true),
      expiresAt.getTime() - clock.now().getTime(),
    );
    socket.on('disconnect', () => clearTimeout(expiry));
  });
}
