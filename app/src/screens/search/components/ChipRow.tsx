import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';

interface Props {
  label: string;
  children: ReactNode;
}

/** One line of chips that scrolls to the edges of its card, and so leaves room for results above the keyboard. */
export function ChipRow({label, children}: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-3.5 grow-0"
      contentContainerClassName="gap-2 px-3.5">
      {children}
    </ScrollView>
  );
}
