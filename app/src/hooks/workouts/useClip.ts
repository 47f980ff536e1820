import {MINUTE_MS} from '@physio/contract';
import {useEffect, useState} from 'react';
import {downloads} from '@/api/videos/Downloads';
import {useOffline} from '@/hooks';
import type {PlayableVideo} from '@/lib/videos/types';

interface Clip {
  /** Undefined while it opens, and after a failure. */
  source: PlayableVideo['source'] | undefined;
  loaded: boolean;
  failed: boolean;
  retry: () => void;
  onLoad: () => void;
  onError: () => void;
}

export function useClip(videoUrl: string): Clip {
  const [video, setVideo] = useState<PlayableVideo | 'failed'>();
  const [attempt, setAttempt] = useState(0);
  const [loadedAt, setLoadedAt] = useState<number>();
  const retry = (): void => setAttempt(count => count + 1);

  useEffect(() => {
    let wanted = true;
    const opening = downloads.open(videoUrl);
    void opening.then(opened => wanted && setVideo(opened ?? 'failed'));
    return () => {
      wanted = false;
      setLoadedAt(undefined);
      setVideo(undefined);
      void opening.then(opened => opened?.close?.());
    };
  }, [videoUrl, attempt]);

  const offline = useOffline();
  const [wasOffline, setWasOffline] = useState(offline);
  if (offline !== wasOffline) {
    setWasOffline(offline);
    if (!offline && video === 'failed') retry();
  }

  return {
    source: video === 'failed' ? undefined : video?.source,
    loaded: loadedAt !== undefined,
    failed: video === 'failed',
    retry,
    onLoad: () => setLoadedAt(loadedAt ?? Date.now()),
    // A stream that had been playing has most likely outlived its token.
    onError: () =>
      Date.now() - (loadedAt ?? Infinity) > MINUTE_MS
        ? retry()
        : setVideo('failed'),
  };
}
