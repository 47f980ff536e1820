import type {Block} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {announce, useWrite} from '@/hooks';
import {formatDateTimeRange, formatTimeRange} from '@/i18n/format';
import {RemovableRow} from '../components/RemovableRow';

export function BlockRow({block}: {block: Block}): ReactElement {
  const {t} = useTranslation('calendar');
  const write = useWrite();
  const {id, start, end, label} = block;
  const when = formatDateTimeRange(start, end);
  const summary = t('block.remove', {when});

  async function remove(): Promise<void> {
    announce(await write('removeBlock', {params: {id}}, {summary}), {
      done: t('block.removed'),
    });
  }

  return (
    <RemovableRow
      title={t('block.blocked')}
      detail={label ?? formatTimeRange(start, end)}
      removeLabel={summary}
      question={{
        title: t('block.removeTitle'),
        message: t('block.removeMessage', {
          what: label ? `${label}, ${when}` : when,
        }),
      }}
      onRemove={remove}
    />
  );
}
