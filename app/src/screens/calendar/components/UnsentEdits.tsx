import type {Appointment} from '@physio/contract';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OutboxItem} from '@/api';
import {PassOnButton} from '@/components/calendar/booking/PassOnButton';
import {coveredVisits, useDiaryEdit} from '@/components/calendar/useDiaryEdit';
import {Banner, Button, Sheet} from '@/components/kit';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {dismissWrite, retryWrite, useOutbox} from '@/hooks';
import type {BookingDraft} from '@/hooks/calendar/useBookingForm';
import {RefusedTimeActions} from './RefusedTimeActions';

interface Props {
  onRebook: (draft: BookingDraft) => void;
}

/** The specialist's queued writes. Each refusal has a card of its own, and the rest fold into one row. */
export function UnsentEdits({onRebook}: Props): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const editor = useDiaryEdit();
  const [open, setOpen] = useState(false);
  const items = useOutbox().filter(item => item.name !== 'sendMessage');
  const waiting = items.filter(item => item.status === 'waiting');
  const sent = items.filter(item => item.status === 'done');
  if (open && waiting.length + sent.length === 0) setOpen(false);

  // Sent again with `ask`, so that the question lists the visits as they are now.
  function review(item: OutboxItem): void {
    void editor.save(edit => retryWrite(item, edit), {
      done: t('affected.saved'),
    });
  }

  function dismissSent(): void {
    sent.forEach(item => void dismissWrite(item));
  }

  const show = {label: t('unsent.show'), onPress: () => setOpen(true)};
  const toPassOn = (item: OutboxItem): Appointment | undefined =>
    item.name === 'book' && item.reply?.accountId === null
      ? item.reply
      : undefined;

  return (
    <>
      <WaitingWrites
        status="refused"
        actions={item =>
          coveredVisits(item.error) ? (
            <Button
              label={t('affected.review')}
              disabled={editor.busy}
              onPress={() => review(item)}
            />
          ) : (
            <RefusedTimeActions item={item} onRebook={onRebook} />
          )
        }
      />
      {waiting.length > 0 ? (
        <Banner
          tone="warning"
          icon={CloudUpload}
          message={t('unsent.waiting', {count: waiting.length})}
          action={show}
        />
      ) : (
        sent.length > 0 && (
          <Banner
            tone="success"
            message={t('unsent.sent', {count: sent.length})}
            action={
              sent.some(toPassOn)
                ? show
                : {label: t('common:dismiss'), onPress: dismissSent}
            }
          />
        )
      )}
      <Sheet
        open={open}
        title={t('unsent.title')}
        onClose={() => setOpen(false)}>
        <View className="-mx-3.5">
          <WaitingWrites
            except={item => item.status === 'refused'}
            actions={item => {
              const visit = toPassOn(item);
              return visit && <PassOnButton visit={visit} />;
            }}
          />
        </View>
        {sent.length > 1 && (
          <Button
            variant="neutral"
            label={t('unsent.dismissSent')}
            onPress={dismissSent}
          />
        )}
      </Sheet>
      {editor.sheet}
    </>
  );
}
