import {colorsFor, cssName, GRADIENT_STOPS, gradients} from '@physio/client';

/** Keeps the app's own tokens in CSS variables, in light or dark. */
export function followSystemTheme(): void {
  const dark = matchMedia('(prefers-color-scheme: dark)');
  const {style} = document.documentElement;
  function apply(): void {
    const scheme = dark.matches ? 'dark' : 'light';
    for (const [token, color] of Object.entries(colorsFor('blue', scheme))) {
      style.setProperty(`--${cssName(token)}`, color);
    }
    const stops = GRADIENT_STOPS.map(
      (offset, index) => `${gradients.blue[scheme][index]} ${offset * 100}%`,
    );
    style.setProperty('--gradient', `linear-gradient(165deg, ${stops.join()})`);
  }
  apply();
  dark.addEventListener('change', apply);
}
