import type {Shared} from './types';

export function asMessage({text, url}: Shared): string {
  return [text, url].filter(Boolean).join('\n');
}
