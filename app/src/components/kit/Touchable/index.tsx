import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {classes} from '../classes';
import {spaceKeyProps} from './spaceKey';
import {shieldTap} from './TapShield';
import type {TouchableProps} from './types';

/** The base of every control: a role, pressed feedback and a dimmed disabled state. */
export function Touchable({
  role = 'button',
  className,
  disabled,
  repeatable = false,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={event => {
        if (!repeatable) shieldTap(event);
        onPress();
      }}
      className={classes(
        'active:opacity-70',
        disabled === true && !rest['aria-busy'] && 'opacity-50',
        className,
      )}
      {...spaceKeyProps({role, disabled, onPress})}
      {...rest}
    />
  );
}
