import type {PressableProps, Role} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'role'
> {
  role?: Role;
  /** Every tap counts, however quick, as on an arrow or a plus. */
  repeatable?: boolean;
  onPress: () => void;
}
