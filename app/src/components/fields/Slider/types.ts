export interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step: number;
}
