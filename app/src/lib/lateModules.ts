import {Observable} from '@physio/client';
import {useEffect, useSyncExternalStore} from 'react';

interface Loaded<Module> {
  module?: Module;
  failed?: true;
}

/**
 * Code that a browser fetches after its first screen. React's `lazy` would show
 * its fallback for 300 ms even when the code has already arrived.
 */
export class LateModule<Module> {
  readonly loaded = new Observable<Loaded<Module>>({});
  private loading: Promise<void> | undefined;

  constructor(private readonly fetch: () => Promise<Module>) {}

  readonly load = (): Promise<void> =>
    (this.loading ??= this.fetch().then(
      module => this.loaded.set({module}),
      () => this.loaded.set({failed: true}),
    ));
}

export function useLateModule<Module>(
  source: LateModule<Module>,
  isWanted = true,
): Loaded<Module> {
  useEffect(() => {
    if (isWanted) void source.load();
  }, [source, isWanted]);
  return useSyncExternalStore(source.loaded.subscribe, source.loaded.get);
}
