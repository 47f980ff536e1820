import type {RoomSignal} from '@physio/contract';

const PATIENCE_MS = 20_000;
const SLOW_MS = 8000;

export type Candidate = Extract<RoomSignal, {kind: 'candidate'}>;

interface Options {
  /** The other page's connection to the server. */
  from: string;
  attempt: number;
  iceServers: RTCIceServer[];
  stream: MediaStream;
  send(signal: RoomSignal): void;
  onConnected(stream: MediaStream): void;
  onInterrupted(): void;
  /** It was connected, and is not coming back. */
  onLost(): void;
  onFailed(): void;
}

/** One attempt at a WebRTC connection. Every rejoin makes a new one. */
export class Peer {
  private readonly connection: RTCPeerConnection;
  private readonly deadline: ReturnType<typeof setTimeout>;
  private readonly startedAt = performance.now();
  private hasConnected = false;

  constructor(readonly options: Options) {
    const {iceServers, stream, attempt, send} = options;
    const connection = new RTCPeerConnection({iceServers});
    this.connection = connection;
    for (const track of stream.getTracks()) connection.addTrack(track, stream);

    const received = new MediaStream();
    connection.ontrack = ({track}) => received.addTrack(track);
    connection.onicecandidate = ({candidate}) => {
      if (candidate)
        send({kind: 'candidate', attempt, candidate: candidate.toJSON()});
    };
    connection.onconnectionstatechange = () => {
      const state = connection.connectionState;
      if (state === 'failed' && this.hasConnected) options.onLost();
      else if (state === 'failed') options.onFailed();
      if (state === 'disconnected') options.onInterrupted();
      if (state !== 'connected') return;
      this.hasConnected = true;
      clearTimeout(this.deadline);
      options.onConnected(received);
    };
    // With no candidates at all, a connection never reports that it failed.
    this.deadline = setTimeout(options.onFailed, PATIENCE_MS);
  }

  get isStuck(): boolean {
    return !this.hasConnected && performance.now() - this.startedAt > SLOW_MS;
  }

  get takesCandidates(): boolean {
    return this.connection.remoteDescription !== null;
  }

  async offer(): Promise<void> {
    // Someone without a camera still sees the other.
    if (this.options.stream.getVideoTracks().length === 0)
      this.connection.addTransceiver('video', {direction: 'recvonly'});
    await this.describe('offer');
  }

  async accept(type: 'offer' | 'answer', sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({type, sdp});
    if (type === 'offer') await this.describe('answer');
  }

  addCandidate({candidate}: Candidate): void {
    // One unusable route is no failure while others remain.
    this.connection.addIceCandidate(candidate).catch(() => undefined);
  }

  close(): void {
    clearTimeout(this.deadline);
    this.connection.close();
  }

  private async describe(kind: 'offer' | 'answer'): Promise<void> {
    await this.connection.setLocalDescription();
    const {attempt, send} = this.options;
    send({kind, attempt, sdp: this.connection.localDescription!.sdp});
  }
}
