import type {ReactElement} from 'react';
import {View} from 'react-native';
import {classes} from '../classes';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import type {ChoiceProps} from './option';

interface Props extends ChoiceProps {
  detail?: string;
  /** A short note at the row's end. */
  aside?: string;
}

/** One of a list of choices, such as those in a sheet. */
export function ChoiceRow({
  label,
  detail,
  aside,
  selected,
  className,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={classes(
        'min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-[18px] border-2 px-3.5 py-2',
        selected ? 'border-accent bg-tint' : 'border-transparent bg-well',
        className,
      )}
      {...rest}>
      <View className="shrink">
        <Text variant="strong">{label}</Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </View>
      {aside !== undefined && <Text variant="detail">{aside}</Text>}
    </Touchable>
  );
}
