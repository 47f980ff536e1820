export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** A second line, where the control has room for one. */
  detail?: string;
  /** A fuller name for a short label: "Monday" for "Mon". */
  'aria-label'?: string;
}

export interface ChoiceProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a plain button. */
  selected?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  className?: string;
}
