import {once} from 'node:events';
import net from 'node:net';

/** A way to a database that can go silent while its connections stay open. */
export async function startFreezer(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  let isFrozen = false;
  function relay(from: net.Socket, to: net.Socket) {
    sockets.add(from);
    from.on('data', bytes => to.write(bytes));
    from.on('error', () => to.destroy()).on('close', () => to.destroy());
    if (isFrozen) from.pause();
  }
  const server = net.createServer({noDelay: true}, near => {
    const far = net.connect(Number(target.port), target.hostname).setNoDelay();
    relay(near, far);
    relay(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(target);
  url.port = String((server.address() as net.AddressInfo).port);
  return {
    url: url.href,
    freeze() {
      isFrozen = true;
      sockets.forEach(socket => socket.pause());
    },
    thaw() {
      isFrozen = false;
      sockets.forEach(socket => socket.resume());
    },
    close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
