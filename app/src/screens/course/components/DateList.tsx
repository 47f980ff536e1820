import type {ClockOffset} from '@physio/contract';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Card,
  Chip,
  dayOf,
  Icon,
  Text,
  Touchable,
} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {
  formatStart,
  formatStartTime,
  offsetAt,
  practiceTimeNote,
} from '@/domain/picker/practiceClock';
import {useUnsuitedNote} from '@/hooks/picker/useUnsuitedNote';
import {formatDate, joinParts} from '@/i18n/format';
import {SKIP, type CoursePlan, type PlannedDate} from '../useCoursePlan';

interface RowProps {
  date: PlannedDate;
  offsets: readonly ClockOffset[];
  onChoose: (choice: string | undefined) => void;
}

/** A tap skips the date, for a holiday, and another brings it back. */
function FreeDate({
  date: {start, choice},
  offsets,
  onChoose,
}: RowProps): ReactElement {
  const {t} = useTranslation('course');
  const isKept = choice !== SKIP;
  const practiceNote = practiceTimeNote(start, offsetAt(offsets, start));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isKept}
      className="min-h-11 flex-row flex-wrap content-center items-center gap-x-2 border-t border-line py-1.5"
      onPress={() => onChoose(isKept ? SKIP : undefined)}>
      <View className="grow">
        <Text color={isKept ? 'ink' : 'muted'}>{formatDate(start)}</Text>
        {practiceNote !== undefined && (
          <Text variant="caption">{practiceNote}</Text>
        )}
      </View>
      <Text variant={isKept ? 'strong' : 'detail'}>
        {isKept ? formatStartTime(start) : t('dates.skipped')}
      </Text>
      <Icon
        icon={isKept ? Check : Minus}
        color={isKept ? 'success' : 'muted'}
        size={18}
      />
    </Touchable>
  );
}

function Clash({
  date: {start, alternatives, choice},
  onChoose,
}: RowProps): ReactElement {
  const {t} = useTranslation('course');
  const unsuitedNote = useUnsuitedNote();
  const title = t('dates.taken', {time: formatStart(start)});
  // A swap stays on show though a better alternative has since come free.
  const offered =
    choice && choice !== SKIP && !alternatives.includes(choice)
      ? [choice, ...alternatives]
      : alternatives;
  const nameOf = (other: string): string =>
    dayOf(other) === dayOf(start) ? formatStartTime(other) : formatStart(other);

  return (
    <View
      role="radiogroup"
      aria-label={title}
      className="my-1 gap-2 rounded-2xl bg-warning-soft p-3">
      <Text variant="strong">{title}</Text>
      <View className="flex-row flex-wrap gap-2">
        {offered.map(other => (
          <Chip
            onTone
            key={other}
            role="radio"
            label={joinParts(nameOf(other), unsuitedNote(other))}
            selected={other === choice}
            onPress={() => onChoose(other)}
          />
        ))}
        <Chip
          onTone
          role="radio"
          label={t('dates.skip')}
          selected={choice === SKIP}
          onPress={() => onChoose(SKIP)}
        />
      </View>
    </View>
  );
}

export function DateList({plan}: {plan: CoursePlan}): ReactElement {
  const {t} = useTranslation('course');
  const {dates, preview, count, minCount} = plan;
  if (count < minCount)
    return <Banner tone="neutral" message={t('dates.tooFar')} />;
  const free = dates.filter(date => date.free).length;
  const open = dates.filter(date => date.choice === undefined).length;
  const headline =
    free === dates.length
      ? t('dates.allFree', {count: free})
      : [
          t('dates.free', {count: free}),
          open > 0
            ? t('dates.open', {count: open})
            : t('dates.settled', {count: dates.length - free}),
        ].join(' ');
  const shown =
    preview.error && !preview.currentData
      ? undefined
      : dates.length > 0 || undefined;

  return (
    <QueryState query={{...preview, currentData: shown}}>
      {() => (
        <Card role="region" aria-label={t('dates.title')} className="pb-2">
          <Text aria-live="polite" variant="strong" className="pb-2">
            {headline}
          </Text>
          {dates.map(date => {
            const Row = date.free ? FreeDate : Clash;
            return (
              <Row
                key={date.start}
                date={date}
                offsets={preview.currentData?.offsets ?? []}
                onChoose={choice => plan.choose(date.start, choice)}
              />
            );
          })}
        </Card>
      )}
    </QueryState>
  );
}
