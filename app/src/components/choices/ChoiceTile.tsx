import type {ReactElement, ReactNode} from 'react';
import {classes} from '../classes';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import type {ChoiceProps} from './option';

interface Props extends Omit<ChoiceProps, 'label'> {
  label: ReactNode;
  detail?: string;
}

/** One of a grid of short choices, such as times. */
export function ChoiceTile({
  label,
  detail,
  selected,
  className,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={classes(
        'min-h-11 items-center justify-center rounded-[14px] px-1.5 py-1.5',
        selected ? 'bg-primary' : 'bg-well',
        className,
      )}
      {...rest}>
      <Text color={selected ? 'onFill' : 'ink'} className="text-center">
        {label}
      </Text>
      {detail !== undefined && (
        <Text
          variant="caption"
          color={selected ? 'onFill' : 'muted'}
          className="text-center">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}
