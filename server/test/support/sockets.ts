import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';

/** A connected socket, and the events that it has heard so far. */
export async function listenAs(person, url = person.url) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: {token: person.session?.accessToken},
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const heard = [];
  socket.onAny((...event) => heard.push(event));
  await new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(null)).once('connect_error', reject),
  );
  /** Its answer comes after every event that was sent before it. */
  const watch = (...specialists) =>
    socket.emitWithAck('diary:watch', {
      specialistIds: specialists.map(({id}) => id),
    });
  return {socket, heard, watch};
}
