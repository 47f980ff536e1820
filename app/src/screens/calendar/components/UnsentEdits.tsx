import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OutboxItem} from '@/api';
import {Button} from '@/components/kit';
import {retryWrite} from '@/hooks';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {coveredVisits, useDiaryEdit} from '@/components/calendar/useDiaryEdit';

/** The specialist's queued writes. One that came to cover visits leads to the usual question. */
export function UnsentEdits(): ReactElement {
  const {t} = useTranslation('calendar');
  const editor = useDiaryEdit();

  // Sent again with `ask`, so that the question lists the visits as they are now.
  function review(item: OutboxItem): void {
    void editor.save(edit => retryWrite(item, edit), {
      done: t('affected.saved'),
    });
  }

  return (
    <>
      <WaitingWrites
        actions={item =>
          coveredVisits(item.error) && (
            <Button
              label={t('affected.review')}
              disabled={editor.busy}
              onPress={() => review(item)}
            />
          )
        }
      />
      {editor.sheet}
    </>
  );
}
