import {asMessage} from './asMessage';
import type {Share} from './types';

export type {Shared} from './types';

export const share: Share = async content => {
  // Most browsers on a computer have no share sheet.
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(asMessage(content));
    return 'copied';
  }
  try {
    await navigator.share(content);
    return 'shared';
  } catch (error) {
    if ((error as DOMException).name === 'AbortError') return 'dismissed';
    throw error;
  }
};
