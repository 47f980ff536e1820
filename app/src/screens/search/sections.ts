import type {SearchResult} from '@physio/contract';

export type SectionName = 'own' | 'others' | 'unfiltered';

export type ResultRow = SearchResult | {id: string; heading: SectionName};

export interface Section {
  heading?: SectionName;
  results: readonly SearchResult[];
}

/** One list, in which a specialist stands only in the first section that has them. */
export function joinSections(sections: Section[]): ResultRow[] {
  const listed = new Set<string>();
  return sections.flatMap(({heading, results}): ResultRow[] => {
    const fresh = results.filter(({id}) => !listed.has(id));
    for (const {id} of fresh) listed.add(id);
    return heading && fresh.length > 0
      ? [{id: heading, heading}, ...fresh]
      : fresh;
  });
}
