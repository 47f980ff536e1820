import type {Admission, RoomSignal} from '@physio/contract';
import {ALL_ON, type CallState, type Devices} from './callState';
import {Peer, type Candidate} from './Peer';

// Mends a greeting that was lost between two server processes.
const HELLO_EVERY_MS = 10_000;

/** Someone who is in the other seat has answered the greeting by then. */
const ALONE_AFTER_MS = 3000;

interface Options {
  admission: Admission;
  stream: MediaStream;
  devices(): Devices;
  send(signal: RoomSignal): void;
  show(change: Partial<CallState>): void;
  /** Nobody has answered since this page took its seat. */
  onAlone(): void;
  onFailed(): void;
}

/** Connects to whoever takes the other seat. Only the specialist offers, so offers never cross. */
export class Handshake {
  private peer: Peer | undefined;
  private attempts = 0;
  private candidates: {from: string; signal: Candidate}[] = [];
  private readonly greeter: ReturnType<typeof setInterval>;

  private readonly aloneTimer: ReturnType<typeof setTimeout>;

  constructor(private readonly options: Options) {
    this.aloneTimer = setTimeout(options.onAlone, ALONE_AFTER_MS);
    this.greeter = setInterval(() => {
      if (!this.peer) this.wait();
    }, HELLO_EVERY_MS);
    this.wait();
  }

  hear(signal: RoomSignal, from: string): void {
    clearTimeout(this.aloneTimer);
    const current = this.peer?.options.from === from ? this.peer : undefined;
    switch (signal.kind) {
      case 'hello':
        if (this.options.admission.role === 'patient')
          return this.options.send({kind: 'hello'});
        return this.run(this.connect(from, ++this.attempts).offer());
      case 'offer':
        if (current && signal.attempt < current.options.attempt) return;
        return this.run(
          this.connect(from, signal.attempt).accept('offer', signal.sdp),
        );
      case 'answer':
        if (signal.attempt === current?.options.attempt)
          this.run(current.accept('answer', signal.sdp));
        return;
      case 'candidate':
        this.candidates.push({from, signal});
        return this.passCandidates();
      case 'devices':
        if (current) this.options.show({other: signal});
    }
  }

  otherLeft(from: string): void {
    // A tab that was replaced may leave after its successor has arrived.
    if (this.peer?.options.from !== from) return;
    // The other page gave up first. Both people need to hear why.
    if (this.peer.isStuck) this.options.onFailed();
    else this.wait();
  }

  close(): void {
    clearInterval(this.greeter);
    clearTimeout(this.aloneTimer);
    this.hangUp();
  }

  private hangUp(): void {
    this.peer?.close();
    this.peer = undefined;
    this.options.show({otherStream: undefined, other: ALL_ON});
  }

  private wait(): void {
    this.hangUp();
    this.options.show({stage: 'waiting'});
    this.options.send({kind: 'hello'});
  }

  private connect(from: string, attempt: number): Peer {
    const {admission, stream, devices, send, show, onFailed} = this.options;
    this.hangUp();
    show({stage: 'connecting'});
    this.peer = new Peer({
      from,
      attempt,
      iceServers: admission.iceServers,
      stream,
      send,
      onConnected(otherStream) {
        show({stage: 'connected', otherStream});
        send({kind: 'devices', ...devices()});
      },
      onInterrupted: () => show({stage: 'reconnecting'}),
      onLost: () => this.wait(),
      onFailed,
    });
    return this.peer;
  }

  private run(step: Promise<void>): void {
    const {peer} = this;
    step.then(
      () => this.passCandidates(),
      () => peer === this.peer && this.options.onFailed(),
    );
  }

  /** A candidate can arrive before the offer that it belongs to. */
  private passCandidates(): void {
    const {peer} = this;
    if (!peer?.takesCandidates) return;
    const waiting = this.candidates.splice(0);
    for (const entry of waiting) {
      const {from, attempt} = peer.options;
      if (entry.from === from && entry.signal.attempt === attempt)
        peer.addCandidate(entry.signal);
      else this.candidates.push(entry);
    }
  }
}
