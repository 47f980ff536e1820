import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from './Button';
import {classes} from './classes';
import {FLOAT_SHADOW} from './page/insets';
import {Text} from './Text';

interface Props {
  /** What the action applies to. Without it the button fills the bar. */
  title?: string;
  detail?: string;
  action: ButtonProps;
  /** A lesser choice beside the action. */
  secondary?: ButtonProps;
}

/** The screen's main action, for Page's `footer`. */
export function ActionBar({
  title,
  detail,
  action,
  secondary,
}: Props): ReactElement {
  return (
    <View
      className="flex-row flex-wrap items-center gap-2 rounded-[31px] border border-line bg-card p-1.5"
      style={{boxShadow: FLOAT_SHADOW}}>
      {title !== undefined && (
        <View
          aria-live="polite"
          className={classes(
            'flex-[100] py-0.5 pl-3.5',
            secondary ? 'min-w-52' : 'min-w-32',
          )}>
          <Text variant="strong">{title}</Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </View>
      )}
      <View className="grow flex-row items-center gap-1">
        {secondary && <Button variant="ghost" {...secondary} />}
        <Button className="shrink grow" {...action} />
      </View>
    </View>
  );
}
