import type {Admission} from '@physio/contract';

export interface Devices {
  microphone: boolean;
  camera: boolean;
}

export type Stage =
  | 'starting'
  | 'waiting'
  | 'connecting'
  | 'connected'
  | 'reconnecting';

/** Why this page is out of the call. */
export type Ending =
  | 'left'
  | 'replaced'
  | 'closed'
  | 'denied'
  | 'noDevice'
  | 'unsupported'
  | 'unreachable'
  | 'noRoute'
  | 'noRelay';

export interface CallState {
  stage: Stage;
  ending?: Ending;
  admission?: Admission;
  own: Devices;
  other: Devices;
  ownStream?: MediaStream;
  otherStream?: MediaStream;
}

export const ALL_ON: Devices = {microphone: true, camera: true};
