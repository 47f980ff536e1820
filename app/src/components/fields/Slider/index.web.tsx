import './slider.css';
import type {ReactElement} from 'react';
import type {SliderProps} from './types';

/** The library's own web slider takes no keyboard input. */
export function Slider({
  label,
  value,
  valueText,
  onChange,
  min,
  max,
  step,
}: SliderProps): ReactElement {
  const filled = (100 * (value - min)) / (max - min);
  return (
    <input
      type="range"
      className="slider"
      aria-label={label}
      aria-valuetext={valueText}
      {...{value, min, max, step}}
      onChange={event => onChange(event.target.valueAsNumber)}
      style={{
        backgroundImage: `linear-gradient(to right, var(--accent) ${filled}%, var(--line) 0)`,
      }}
    />
  );
}
