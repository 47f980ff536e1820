import type {LinkingOptions} from '@react-navigation/native';
import type {ParamListBase} from '@react-navigation/native';

export interface LinkSource {
  /** Call it once, when the app starts. */
  followScreenLinks: () => void;
  /** The address that opens after sign-in, without `basePath`. Empty if there is none. */
  waitingPath: () => string;
  setWaitingPath: (path: string) => void;
  /** Tells of each link that arrives while nobody is signed in. Returns the function that stops it. */
  watchWaitingPath: (listener: (path: string) => void) => () => void;
  /** Only in a browser. */
  openInPhoneApp?: (path: string) => void;
  /** What stands before a screen's path in the addresses that the navigator reads and writes. */
  basePath: string;
  linkOptions: Pick<
    LinkingOptions<ParamListBase>,
    'prefixes' | 'getInitialURL' | 'subscribe'
  >;
}
