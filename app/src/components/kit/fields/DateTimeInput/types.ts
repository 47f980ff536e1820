export type MinuteStep = 1 | 5 | 10 | 15 | 30;

export interface DateTimeInputProps {
  kind: 'date' | 'time';
  label: string;
  /** 'YYYY-MM-DD' or 'HH:mm', and '' while there is none. */
  value: string;
  onChange: (value: string) => void;
  invalid: boolean;
  min?: string;
  max?: string;
  minuteStep?: MinuteStep;
}
