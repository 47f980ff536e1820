const TITLE = /^(dr|prof|mr|mrs|ms|miss|mx)\.?$/i;

interface NameParts {
  /** Without titles, emoji and what follows a comma, such as "DPT". */
  words: string[];
  hasTitle: boolean;
}

function partsOf(name: string): NameParts {
  const [beforeComma = '', ...rest] = name.split(',');
  // A single word before a comma is a surname put first.
  const ordered = /\S\s+\S/.test(beforeComma)
    ? beforeComma
    : [...rest, beforeComma].join(' ');
  const all = ordered.match(/\p{L}\S*/gu) ?? [];
  const words = all.filter(word => !TITLE.test(word));
  return {words, hasTitle: words.length < all.length};
}

function initialOf(word = ''): string {
  return Array.from(word)[0]?.toUpperCase() ?? '';
}

export function initialsOf(name: string): string {
  const [first, ...others] = partsOf(name).words;
  return initialOf(first) + initialOf(others.at(-1));
}

/** What strangers may see of a name. "Mrs Smith" has only a surname, so it gives "S.". */
export function firstNameOf(name: string): string {
  const {words, hasTitle} = partsOf(name);
  const [first = initialOf(name)] = words;
  return hasTitle && words.length === 1 ? `${initialOf(first)}.` : first;
}
