import type {OpenedLink} from '@physio/contract';

/** A phone has no scripts to wait for, so it asks nothing early. */
export async function takeEarlyLink(): Promise<OpenedLink | undefined> {
  return undefined;
}
