import type {ReactElement} from 'react';
import type {PhotoItem} from '@/api';
import {dismissWrite, queuedFileUri, retryWrite, useOffline} from '@/hooks';
import {PhotoTile} from './PhotoTile';

interface Props {
  item: PhotoItem;
  number: number;
}

/** A photo that the server does not have yet. */
export function QueuedPhoto({item, number}: Props): ReactElement {
  const offline = useOffline();
  const stalled = offline || item.serverErrors > 0;
  const queued = stalled ? 'waiting' : 'sending';
  const state = item.status === 'refused' ? 'failed' : queued;
  return (
    <PhotoTile
      number={number}
      uri={queuedFileUri(item)}
      state={state}
      onRetry={state === 'sending' ? undefined : () => void retryWrite(item)}
      onRemove={state === 'sending' ? undefined : () => void dismissWrite(item)}
    />
  );
}
