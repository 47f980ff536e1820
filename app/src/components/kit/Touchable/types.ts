import type {PressableProps, Role} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'role'
> {
  role?: Role;
  onPress: () => void;
}
