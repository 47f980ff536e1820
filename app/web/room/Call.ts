import {Observable} from '@physio/client';
import {
  ROOM_CLOSED,
  ROOM_NAMESPACE,
  type Admission,
  type RoomClientEvents,
  type RoomServerEvents,
} from '@physio/contract';
import {io, type Socket} from 'socket.io-client';
import {ALL_ON, type CallState, type Devices, type Ending} from './callState';
import {closeDevices, openDevices, switchDevices} from './devices';
import {Handshake} from './Handshake';
import {rememberDevices, rememberedDevices} from './rememberedDevices';

const RECONNECTIONS = 8;

/** This page's part in a call: its seat on the server, its devices and the connection. */
export class Call {
  readonly state = new Observable<CallState>({
    stage: 'starting',
    own: rememberedDevices(),
    other: ALL_ON,
  });
  private readonly socket: Socket<RoomServerEvents, RoomClientEvents>;
  private handshake: Handshake | undefined;
  private withCamera = true;

  constructor(ticket: string) {
    const socket: typeof this.socket = io(ROOM_NAMESPACE, {
      transports: ['websocket'],
      auth: {ticket},
      autoConnect: false,
      reconnectionAttempts: RECONNECTIONS,
    });
    this.socket = socket;
    socket.on('admitted', admission => void this.takeSeat(admission));
    socket.on('signal', (signal, from) => this.handshake?.hear(signal, from));
    socket.on('left', from => this.handshake?.otherLeft(from));
    socket.on('closed', () => this.end('closed'));
    socket.on('disconnect', reason => {
      if (reason === 'io server disconnect') return this.end('replaced');
      this.stopHandshake();
      this.show({stage: 'reconnecting'});
    });
    socket.on('connect_error', ({message}) => {
      if (socket.active) this.show({stage: 'reconnecting'});
      else this.end(message === ROOM_CLOSED ? 'closed' : 'unreachable');
    });
    socket.io.on('reconnect_failed', () => this.end('unreachable'));
  }

  /** Someone who left muted comes back muted. */
  join({withCamera = true} = {}): void {
    this.withCamera = withCamera;
    this.show({stage: 'starting', ending: undefined});
    this.socket.connect();
  }

  switch(change: Partial<Devices>): void {
    const {ownStream, own} = this.state.get();
    const devices = {...own, ...change};
    if (ownStream) switchDevices(ownStream, devices);
    this.show({own: devices});
    rememberDevices(devices);
    if (this.handshake)
      this.socket.emit('signal', {kind: 'devices', ...devices});
  }

  end(ending: Ending): void {
    this.stopHandshake();
    this.socket.disconnect();
    closeDevices(this.state.get().ownStream);
    this.show({ending, ownStream: undefined});
  }

  private show(change: Partial<CallState>): void {
    this.state.set({...this.state.get(), ...change});
  }

  private stopHandshake(): void {
    this.handshake?.close();
    this.handshake = undefined;
  }

  private async takeSeat(admission: Admission): Promise<void> {
    this.show({admission});
    const {id} = this.socket;
    const kept = this.state.get().ownStream;
    const stream = kept ?? (await openDevices(this.withCamera));
    if (id !== this.socket.id) {
      // The seat was lost while the browser asked for permission.
      if (typeof stream !== 'string' && !kept) closeDevices(stream);
      return;
    }
    if (typeof stream === 'string') return this.end(stream);
    this.show({ownStream: stream});
    this.switch(this.withCamera ? {} : {camera: false});
    this.handshake = new Handshake({
      admission,
      stream,
      devices: () => this.state.get().own,
      send: signal => this.socket.emit('signal', signal),
      show: change => this.show(change),
      onAlone: () => this.socket.emit('waiting'),
      onFailed: () =>
        this.end(admission.iceServers.length > 0 ? 'noRoute' : 'noRelay'),
    });
  }
}
