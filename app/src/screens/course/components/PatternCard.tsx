import {courseLimits, limits, type Service} from '@physio/contract';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chip, Sheet, Stepper, Text} from '@/components/kit';
import {formatWeekly, withWeekday} from '@/domain/course/pattern';
import {describeService} from '@/domain/specialist/describeService';
import {useViewer} from '@/hooks/appointment/useViewer';
import type {Routes} from '@/navigation/routes';
import type {CoursePlan} from '../useCoursePlan';
import {PatternFinder} from './PatternFinder';
import {WeekdaySheet} from './WeekdaySheet';

interface Props {
  title: string;
  service: Service;
  params: Routes['CoursePlanner'];
  plan: CoursePlan;
  children: ReactNode;
}

export function PatternCard({
  title,
  service,
  params,
  plan,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('course');
  const isPatient = useViewer() === 'patient';
  const {firstStarts, count, minCount, maxCount} = plan;
  const canFind = isPatient && !params.courseId;
  const [sheet, setSheet] = useState<'day' | 'find' | undefined>(
    canFind && firstStarts.length === 0 ? 'find' : undefined,
  );
  const [changing, setChanging] = useState<string>();
  const others = firstStarts.filter(start => start !== changing);

  function openDay(start?: string): void {
    setChanging(start);
    setSheet('day');
  }

  function take(starts: string[]): void {
    plan.setFirstStarts(starts);
    setSheet(undefined);
  }

  return (
    <Card className="gap-2.5">
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">
          {service.priceMinor > 0
            ? t('plan.each', {terms: describeService(service)})
            : describeService(service)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {firstStarts.map(start => (
          <Chip
            key={start}
            selected
            label={formatWeekly(start)}
            onPress={() => openDay(start)}
          />
        ))}
        {firstStarts.length < courseLimits.maxPerWeek && (
          <Chip
            icon={Plus}
            label={t('day.short')}
            aria-label={t('day.spoken')}
            onPress={() => openDay()}
          />
        )}
        {canFind && (
          <Chip
            icon={Sparkles}
            label={t('find.title')}
            onPress={() => setSheet('find')}
          />
        )}
      </View>
      {maxCount >= minCount && (
        <Stepper
          label={t('plan.count')}
          value={count}
          min={minCount}
          max={maxCount}
          onChange={plan.setCount}
        />
      )}
      {isPatient &&
        firstStarts.length > 0 &&
        count >= maxCount &&
        maxCount < courseLimits.maxVisits && (
          <Text variant="label">
            {t('plan.horizon', {
              days: limits.bookingHorizonDays,
              most: courseLimits.maxVisits,
            })}
          </Text>
        )}
      {children}
      <WeekdaySheet
        open={sheet === 'day'}
        params={params}
        changing={changing}
        after={others.at(-1)}
        onChoose={start => take(withWeekday(others, start))}
        onRemove={
          changing && others.length > 0 ? () => take(others) : undefined
        }
        onClose={() => setSheet(undefined)}
      />
      <Sheet
        open={sheet === 'find'}
        title={t('find.title')}
        message={t('find.message')}
        onClose={() => setSheet(undefined)}>
        <PatternFinder
          params={params}
          onChoose={(starts, chosenCount) => {
            plan.setCount(chosenCount);
            take(starts);
          }}
        />
      </Sheet>
    </Card>
  );
}
