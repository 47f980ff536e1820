import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, ChoiceRow, dayOf, Sheet} from '@/components/kit';
import {describeShift} from '@/domain/picker/describeShift';
import type {LostTime} from '@/domain/picker/lostTime';
import {formatStart, formatStartTime} from '@/domain/picker/practiceClock';
import {useUnsuitedNote} from '@/hooks/picker/useUnsuitedNote';

interface Props {
  /** The sheet is open while this is set. */
  lost: LostTime | null;
  purpose: 'book' | 'move';
  busy?: boolean;
  /** Why taking an alternative failed. */
  error?: string;
  onChoose: (start: string) => void;
  onSeeAll: () => void;
  onClose: () => void;
}

export function AlternativesSheet({
  lost,
  purpose,
  busy,
  error,
  onChoose,
  onSeeAll,
  onClose,
}: Props): ReactElement | null {
  const {t} = useTranslation('search');
  const unsuitedNote = useUnsuitedNote();
  const [picked, setPicked] = useState<string>();
  // The content outlives `lost` while the sheet slides away.
  const [shown, setShown] = useState(lost);
  if (lost && lost !== shown) setShown(lost);
  if (!shown) return null;

  const {start: wanted, reason, alternatives} = shown;
  const chosen = alternatives.find(each => each === picked) ?? alternatives[0];
  const nameOf = (start: string): string =>
    dayOf(start) === dayOf(wanted)
      ? formatStartTime(start)
      : formatStart(start);

  return (
    <Sheet
      open={lost !== null}
      title={t(`alternatives.title.${reason}`)}
      message={t(chosen ? 'alternatives.nearest' : 'alternatives.none', {
        comfort: t(`alternatives.comfort.${purpose}`),
      })}
      onClose={onClose}>
      {chosen !== undefined && (
        <>
          <View
            role="radiogroup"
            aria-label={t('alternatives.group')}
            className="gap-2">
            {alternatives.map(start => (
              <ChoiceRow
                key={start}
                label={formatStart(start)}
                detail={unsuitedNote(start)}
                aside={describeShift(wanted, start)}
                selected={start === chosen}
                disabled={busy}
                onPress={() => setPicked(start)}
              />
            ))}
          </View>
          {error !== undefined && <Banner tone="danger" message={error} />}
          <Button
            label={t(`alternatives.take.${purpose}`, {time: nameOf(chosen)})}
            busy={busy}
            onPress={() => onChoose(chosen)}
          />
        </>
      )}
      <Button
        variant="ghost"
        label={t('alternatives.seeAll')}
        disabled={busy}
        onPress={onSeeAll}
      />
    </Sheet>
  );
}
