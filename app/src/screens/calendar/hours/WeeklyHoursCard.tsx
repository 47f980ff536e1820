import type {AvailabilityRule, DiaryEdit} from '@physio/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Outcome} from '@/api';
import {
  Badge,
  Icon,
  Section,
  Text,
  Touchable,
  WEEKDAYS,
} from '@/components/kit';
import {dismissWrite, useOutbox, useWrite} from '@/hooks';
import {formatWeekday} from '@/i18n/format';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';
import {formatWindow} from '@/domain/calendar/wallClock';
import {WeekdaySheet} from './WeekdaySheet';
import {windowsOn} from './weeklyHours';

export function WeeklyHoursCard({
  saved,
}: {
  saved: AvailabilityRule[];
}): ReactElement {
  const {t} = useTranslation('calendar');
  const write = useWrite();
  const sheet = useSheetFor<number>();
  // Each save replaces the whole week, so it builds on those that have not got through.
  const unsaved = useOutbox({names: ['putAvailability']}).filter(
    item => item.status !== 'done',
  );
  const rules = unsaved.at(-1)?.request.body.rules ?? saved;

  async function send(
    next: AvailabilityRule[],
    edit: DiaryEdit,
  ): Promise<Outcome<unknown>> {
    const outcome = await write(
      'putAvailability',
      {body: {rules: next, ...edit}},
      {summary: t('hours.summary')},
    );
    // Sent later, an older week would undo this one.
    if (outcome.status !== 'refused')
      await Promise.all(unsaved.map(dismissWrite));
    return outcome;
  }

  return (
    <Section title={t('hours.title')} note={t('hours.note')}>
      <View className="-mb-2">
        {WEEKDAYS.map(weekday => {
          const windows = windowsOn(rules, weekday).map(formatWindow);
          const isSaved =
            windows.join() ===
            windowsOn(saved, weekday).map(formatWindow).join();
          return (
            <Touchable
              key={weekday}
              className="min-h-12 flex-row items-center gap-2 border-t border-neutral-soft py-2"
              onPress={() => sheet.show(weekday)}>
              <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
                <Text>{formatWeekday(weekday)}</Text>
                <View className="grow items-end gap-0.5">
                  {windows.map(text => (
                    <Text key={text} weight="medium">
                      {text}
                    </Text>
                  ))}
                  {windows.length === 0 && (
                    <Text color="muted">{t('hours.closed')}</Text>
                  )}
                  {!isSaved && (
                    <Badge tone="warning" label={t('hours.unsaved')} />
                  )}
                </View>
              </View>
              <Icon icon={ChevronRight} color="muted" />
            </Touchable>
          );
        })}
      </View>
      {sheet.props && (
        <WeekdaySheet
          key={sheet.key}
          rules={rules}
          send={send}
          {...sheet.props}
        />
      )}
    </Section>
  );
}
