export interface Shared {
  /** The subject, where the receiving app has one. */
  title: string;
  text?: string;
  url?: string;
}

/** `copied`: the browser has no share sheet, so the words are on the clipboard. */
export type Share = (
  content: Shared,
) => Promise<'shared' | 'copied' | 'dismissed'>;
