import zones from '@vvo/tzdb/raw-time-zones.json';
import type {Option} from '@/components/kit';

/**
 * Each zone can be found by its country and main cities. Hermes cannot list
 * zones itself. `current` is among them even if the list knows it by another name.
 */
export function timeZoneOptions(current: string): Option<string>[] {
  const options = zones
    .map(({name, countryName, mainCities}) => ({
      value: name,
      label: name.replaceAll('_', ' '),
      detail: [countryName, ...mainCities].join(', '),
    }))
    .sort((a, b) => (a.value < b.value ? -1 : 1));
  return options.some(({value}) => value === current)
    ? options
    : [{value: current, label: current.replaceAll('_', ' ')}, ...options];
}
