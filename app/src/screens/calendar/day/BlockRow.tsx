import type {Block} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '@/components';
import {useWrite} from '@/hooks';
import {formatDateTimeRange, formatTimeRange} from '@/i18n/format';
import {announce} from '../announce';
import {RemovableRow} from '../components/RemovableRow';

export function BlockRow({block}: {block: Block}): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const confirm = useConfirm();
  const write = useWrite();
  const {id, start, end, label} = block;
  const when = formatDateTimeRange(start, end);
  const summary = t('block.remove', {when});

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('block.removeTitle'),
      message: t('block.removeMessage', {
        what: label ? `${label}, ${when}` : when,
      }),
      confirmLabel: t('common:remove'),
      danger: true,
    });
    if (!confirmed) return;
    announce(await write('removeBlock', {params: {id}}, {summary}), {
      done: t('block.removed'),
    });
  }

  return (
    <RemovableRow
      title={t('block.blocked')}
      detail={label ?? formatTimeRange(start, end)}
      removeLabel={summary}
      onRemove={remove}
    />
  );
}
