import type {ApiError, ErrorCode} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, ChoiceRow, Sheet, dayOf} from '@/components';
import {describeShift} from '../describeShift';
import {formatStart, formatStartTime} from '../practiceClock';

const REASONS = [
  'slot_taken',
  'patient_busy',
  'slot_unavailable',
] as const satisfies ErrorCode[];

/** A start that the server refused, and the nearest ones that it offered. */
export interface LostTime {
  start: string;
  reason: (typeof REASONS)[number];
  alternatives: string[];
}

/** Null when the refusal was about something other than the time. */
export function lostTimeOf(
  error: {code: string} & Pick<ApiError, 'alternatives'>,
  start: string,
): LostTime | null {
  const reason = REASONS.find(code => code === error.code);
  if (!reason) return null;
  return {start, reason, alternatives: error.alternatives ?? []};
}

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
