export interface SliderProps {
  label: string;
  /** Undefined until one is chosen. The thumb then waits, greyed, at the start. */
  value: number | undefined;
  valueText: string;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step: number;
}
