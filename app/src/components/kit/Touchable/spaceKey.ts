import type {TouchableProps} from './types';

/** Phones activate every role from a keyboard without help. */
export function spaceKeyProps(_props: TouchableProps): object {
  return {};
}
