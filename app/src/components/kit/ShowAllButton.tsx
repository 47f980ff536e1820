import {useIsFocused} from '@react-navigation/native';
import {useState, type ComponentProps, type ReactElement} from 'react';
import {Button} from './Button';
import {ListSheet} from './overlays/ListSheet';

interface Props<Item> extends Pick<
  ComponentProps<typeof ListSheet<Item>>,
  'title' | 'rows' | 'renderRow'
> {
  label: string;
  /** Hides the button. An open list stays while it shrinks. */
  hidden: boolean;
  className?: string;
}

/** Opens the whole of a list that a page shows the start of. */
export function ShowAllButton<Item>({
  label,
  hidden,
  className,
  ...list
}: Props<Item>): ReactElement {
  const [open, setOpen] = useState(false);
  // A row may lead to another screen, which the sheet would cover.
  const isFocused = useIsFocused();
  return (
    <>
      {!hidden && (
        <Button
          variant="ghost"
          label={label}
          className={className}
          onPress={() => setOpen(true)}
        />
      )}
      <ListSheet
        {...list}
        open={open && isFocused}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
