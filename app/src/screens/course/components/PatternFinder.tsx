import {courseLimits, limits} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSuggestPatternsQuery} from '@/api';
import {Banner, ChoiceRow, Stepper} from '@/components/kit';
import {SuitableTimesSetting} from '@/components/picker/SuitableTimesSetting';
import {QueryState} from '@/components/sync/QueryState';
import {formatWeekly} from '@/domain/course/pattern';
import {formatDate, joinParts} from '@/i18n/format';
import type {Routes} from '@/navigation/routes';

const WEEKS_THAT_FIT = Math.floor(limits.bookingHorizonDays / 7);
const USUAL = {perWeek: 2, count: 12};

interface Props {
  params: Routes['CoursePlanner'];
  onChoose: (firstStarts: string[], count: number) => void;
}

/** Weekly patterns within the patient's suitable times. */
export function PatternFinder({
  params: {serviceId, patientId},
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation('course');
  const [perWeek, setPerWeek] = useState(USUAL.perWeek);
  const [wantedCount, setCount] = useState(USUAL.count);
  const minCount = Math.max(courseLimits.minVisits, perWeek);
  const maxCount = Math.min(courseLimits.maxVisits, perWeek * WEEKS_THAT_FIT);
  const count = Math.min(Math.max(wantedCount, minCount), maxCount);
  const query = useSuggestPatternsQuery({serviceId, patientId, perWeek, count});

  return (
    <>
      <Stepper
        label={t('find.perWeek')}
        value={perWeek}
        min={1}
        max={courseLimits.maxPerWeek}
        onChange={setPerWeek}
      />
      <Stepper
        label={t('find.count')}
        value={count}
        min={minCount}
        max={maxCount}
        onChange={setCount}
      />
      <QueryState query={{...query, currentData: query.data}}>
        {({patterns}) => (
          <View className="gap-2">
            {patterns.length === 0 && (
              <Banner tone="neutral" message={t('find.none')} />
            )}
            {patterns.map(({firstStarts, clashes}) => (
              <ChoiceRow
                key={firstStarts.join()}
                label={joinParts(...firstStarts.map(formatWeekly))}
                detail={joinParts(
                  t('find.from', {date: formatDate(firstStarts[0]!)}),
                  t('find.clashes', {count: clashes}),
                )}
                disabled={!query.currentData}
                onPress={() => onChoose(firstStarts, count)}
              />
            ))}
          </View>
        )}
      </QueryState>
      <View className="pb-2.5">
        <SuitableTimesSetting />
      </View>
    </>
  );
}
