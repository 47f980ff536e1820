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
  const shown = value ?? min;
  const filled = (100 * (shown - min)) / (max - min);
  return (
    <input
      type="range"
      className={value === undefined ? 'slider slider-unset' : 'slider'}
      aria-label={label}
      aria-valuetext={valueText}
      value={shown}
      {...{min, max, step}}
      onChange={event => onChange(event.target.valueAsNumber)}
      // A press that moves nothing chooses the value under the thumb.
      onClick={event => onChange(event.currentTarget.valueAsNumber)}
      style={{
        backgroundImage: `linear-gradient(to right, var(--accent) ${filled}%, var(--line) 0)`,
      }}
    />
  );
}
