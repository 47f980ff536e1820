import type {Appointment} from '@physio/contract';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, Sheet, ShortList} from '@/components/kit';
import {AffectedVisitRow} from './AffectedVisitRow';

/** The second half of a double tap must not cancel visits that nobody has seen. */
const READING_MS = 700;
/** More would push the answers off the screen. */
const ROWS_SHOWN = 4;

export type VisitsChoice = 'keep' | 'cancel';

export interface VisitsQuestion {
  visits: Appointment[];
  /** The list is no longer the one that was answered. */
  changed: boolean;
}

interface Props extends VisitsQuestion {
  open: boolean;
  sending: VisitsChoice | undefined;
  /** With no choice, the edit is called off. `keptIds` are the visits that were unticked. */
  onAnswer: (choice?: VisitsChoice, keptIds?: string[]) => void;
}

export function VisitsAffectedSheet({
  visits,
  changed,
  open,
  sending,
  onAnswer,
}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const count = visits.length;
  const [keptIds, setKeptIds] = useState<string[]>([]);
  // What was unticked survives a changed list, but not the end of the question.
  if (!open && keptIds.length > 0) setKeptIds([]);
  const ticked = visits.filter(({id}) => !keptIds.includes(id));
  const refunds = ticked.some(visit => visit.refundOnCancel);
  const toggle = (id: string): void =>
    setKeptIds(
      keptIds.includes(id)
        ? keptIds.filter(each => each !== id)
        : [...keptIds, id],
    );
  const [seen, setSeen] = useState<Appointment[]>();
  useEffect(() => {
    const timer = setTimeout(() => setSeen(visits), READING_MS);
    return () => clearTimeout(timer);
  }, [visits]);
  const disabled = !open || sending !== undefined || seen !== visits;

  return (
    <Sheet
      open={open}
      title={t('affected.title', {count})}
      message={t('affected.message', {count})}
      onClose={() => onAnswer()}>
      {changed && <Banner tone="warning" message={t('affected.changed')} />}
      <View className="gap-2">
        <ShortList
          title={t('affected.title', {count})}
          shown={ROWS_SHOWN}
          rows={{data: visits}}
          renderRow={visit => (
            <AffectedVisitRow
              key={visit.id}
              visit={visit}
              ticked={ticked.includes(visit)}
              onPress={() => toggle(visit.id)}
            />
          )}
        />
      </View>
      <Button
        variant="danger"
        label={t(refunds ? 'affected.cancelAndRefund' : 'affected.cancel', {
          count: ticked.length,
        })}
        busy={sending === 'cancel'}
        disabled={disabled || ticked.length === 0}
        onPress={() => onAnswer('cancel', keptIds)}
      />
      <Button
        variant="neutral"
        label={t('affected.keep', {count})}
        busy={sending === 'keep'}
        disabled={disabled}
        onPress={() => onAnswer('keep')}
      />
    </Sheet>
  );
}
