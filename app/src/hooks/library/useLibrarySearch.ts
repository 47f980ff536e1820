import {
  BODY_AREAS,
  matchesWords,
  type BodyArea,
  type Exercise,
} from '@physio/contract';
import {useState} from 'react';
import {useListExercisesQuery} from '@/api/workouts/queries';
import type {QueryResult} from '@/hooks';
import {i18n} from '@/i18n';

export interface LibraryFilter {
  words: string;
  area: BodyArea | 'all';
}

export interface LibrarySearch {
  query: QueryResult<Exercise[]>;
  /** Those that have an exercise, and the chosen one. */
  areas: BodyArea[];
  filter: LibraryFilter;
  setFilter: (filter: LibraryFilter) => void;
  /** The specialist's own come first. */
  matches: Exercise[];
}

export const NO_FILTER: LibraryFilter = {words: '', area: 'all'};

export function useLibrarySearch(): LibrarySearch {
  const query = useListExercisesQuery();
  const [filter, setFilter] = useState(NO_FILTER);
  const all = query.currentData ?? [];
  const found = all.filter(
    ({title, bodyArea}) =>
      (filter.area === 'all' || bodyArea === filter.area) &&
      matchesWords(`${title} ${i18n.t(`bodyArea.${bodyArea}`)}`, filter.words),
  );
  return {
    query,
    filter,
    setFilter,
    areas: BODY_AREAS.filter(
      area => area === filter.area || all.some(it => it.bodyArea === area),
    ),
    matches: [
      ...found.filter(({ownerId}) => ownerId),
      ...found.filter(({ownerId}) => !ownerId),
    ],
  };
}
