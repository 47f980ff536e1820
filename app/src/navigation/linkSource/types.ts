import type {LinkingOptions} from '@react-navigation/native';
import type {ParamListBase} from '@react-navigation/native';

export interface LinkSource {
  /** Call it once, when the app starts. */
  followScreenLinks: () => void;
  /** Keeps the last user's screen from opening for the next. */
  forgetScreenLink: () => void;
  /** What stands before a screen's path in the addresses that the navigator reads and writes. */
  basePath: string;
  linkOptions: Pick<
    LinkingOptions<ParamListBase>,
    'prefixes' | 'getInitialURL' | 'subscribe'
  >;
}
