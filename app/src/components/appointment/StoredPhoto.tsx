import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {mediaIdOf} from '@/api';
import {showToast, useConfirm} from '@/components/kit';
import {useImage, useOutbox, useWrite} from '@/hooks';
import {PhotoTile} from './PhotoTile';

interface Props {
  appointment: Appointment;
  url: string;
  number: number;
  removable: boolean;
}

/** A photo on the survey, as the server has it. */
export function StoredPhoto({
  appointment: {id},
  url,
  number,
  removable,
}: Props): ReactElement {
  const {t} = useTranslation(['appointment', 'common']);
  const confirm = useConfirm();
  const write = useWrite();
  const image = useImage(url);
  const mediaId = mediaIdOf(url);
  const removing = useOutbox({names: ['removePhoto'], status: 'waiting'}).some(
    item => item.request.params.mediaId === mediaId,
  );

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('photos.askRemove'),
      message: t('photos.askRemoveMessage'),
      confirmLabel: t('common:remove'),
      danger: true,
    });
    if (!sure) return;
    const outcome = await write(
      'removePhoto',
      {params: {id, mediaId}},
      {summary: t('photos.removal')},
    );
    if (outcome.status === 'refused')
      showToast(outcome.error.message, 'danger');
  }

  return (
    <PhotoTile
      number={number}
      uri={image.currentData}
      state={removing ? 'removing' : undefined}
      onRetry={image.error ? () => void image.refetch() : undefined}
      onRemove={removable && !removing ? () => void remove() : undefined}
    />
  );
}
