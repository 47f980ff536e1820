import {classes} from '../classes';

interface State {
  invalid: boolean;
  focused?: boolean;
  multiline?: boolean;
}

function border({invalid, focused}: State): string {
  if (invalid) return 'border-danger';
  return focused ? 'border-accent' : 'border-transparent';
}

/** The grey pill that every input shares. */
export function inputBox(state: State): string {
  return classes(
    'min-h-12 flex-row items-center border-2 bg-well',
    state.multiline ? 'rounded-2xl' : 'rounded-3xl',
    border(state),
  );
}
