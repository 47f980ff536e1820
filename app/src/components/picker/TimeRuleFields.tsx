import {
  DAY_PART_TIMES,
  DAY_PARTS,
  WHOLE_DAY,
  type DayPart,
} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  MultiChipGroup,
  TimeField,
  weekdayOptions,
} from '@/components/kit';
import type {TimeRule} from '@/domain/picker/suitableTimes';
import {formatClock} from '@/i18n/format';

const FIRST_EXACT = {from: '17:30', to: WHOLE_DAY.to};

interface Props {
  rule: TimeRule;
  error?: string;
  onChange: (rule: TimeRule) => void;
}

const startOf = (part: DayPart): string =>
  formatClock(DAY_PART_TIMES[part].from);

export function TimeRuleFields({rule, error, onChange}: Props): ReactElement {
  const {t} = useTranslation('search');
  const {exact} = rule;
  return (
    <>
      <MultiChipGroup
        compact
        label={t('suitable.weekdays')}
        options={weekdayOptions()}
        value={rule.weekdays}
        onChange={weekdays => onChange({...rule, weekdays})}
      />
      {exact ? (
        <View className="flex-row flex-wrap gap-2">
          <TimeField
            className="min-w-32 flex-1 web:min-w-min"
            label={t('suitable.from')}
            value={exact.from}
            onChange={from =>
              onChange({
                ...rule,
                exact: {...exact, from: from || WHOLE_DAY.from},
              })
            }
          />
          {/* A time field cannot show 24:00, so midnight stands for the end of the day. */}
          <TimeField
            className="min-w-32 flex-1 web:min-w-min"
            label={t('suitable.to')}
            error={error}
            value={exact.to === WHOLE_DAY.to ? WHOLE_DAY.from : exact.to}
            onChange={to =>
              onChange({
                ...rule,
                exact: {...exact, to: to > WHOLE_DAY.from ? to : WHOLE_DAY.to},
              })
            }
          />
        </View>
      ) : (
        <MultiChipGroup
          label={t('suitable.dayParts')}
          hint={t('suitable.hours', {
            morning: startOf('morning'),
            afternoon: startOf('afternoon'),
            evening: startOf('evening'),
          })}
          options={DAY_PARTS.map(value => ({
            value,
            label: t(`dayPart.${value}`),
          }))}
          value={rule.dayParts}
          onChange={dayParts => onChange({...rule, dayParts})}
        />
      )}
      <Button
        variant="ghost"
        className="-my-2 -ml-3 self-start"
        label={t(exact ? 'suitable.useParts' : 'suitable.useExact')}
        onPress={() =>
          onChange({...rule, exact: exact ? undefined : FIRST_EXACT})
        }
      />
    </>
  );
}
