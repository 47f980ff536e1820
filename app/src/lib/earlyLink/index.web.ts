import type {OpenedLink} from '@physio/contract';

declare global {
  interface Window {
    earlyLink?: Promise<OpenedLink | undefined>;
  }
}

/** Gives, once, what `web/public/earlyLink.js` fetched for this page. It is a visitor's view, of the next 14 days. */
export async function takeEarlyLink(): Promise<OpenedLink | undefined> {
  const {earlyLink} = window;
  delete window.earlyLink;
  return earlyLink;
}
