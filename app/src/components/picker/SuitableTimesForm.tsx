import type {SuitableTimes} from '@physio/contract';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, IconButton, Text} from '@/components/kit';
import {describeTimes} from '@/domain/picker/describeTimes';
import {
  ANY_TIME,
  isAnyTime,
  rulesOf,
  timesOf,
  type TimeRule,
} from '@/domain/picker/suitableTimes';
import {useOneAtATime, useWrite} from '@/hooks';
import {useSuitableTimes} from '@/hooks/picker/useSuitableTimes';
import {TimeRuleFields} from './TimeRuleFields';

/** Each rule makes two windows at most, and an account keeps seven. */
const MAX_RULES = 3;

interface Props {
  onSaved: () => void;
}

const endsTooEarly = ({exact}: TimeRule): boolean =>
  exact !== undefined && exact.to <= exact.from;

export function SuitableTimesForm({onSaved}: Props): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const saved = useSuitableTimes();
  const write = useWrite();
  const [rules, setRules] = useState<TimeRule[]>(() =>
    isAnyTime(saved) ? [ANY_TIME] : rulesOf(saved),
  );
  const [refusal, setRefusal] = useState<string>();
  const [busy, start] = useOneAtATime<true>();

  const save = (times: SuitableTimes): void =>
    void start(true, async () => {
      const outcome = await write(
        'updateMe',
        {body: {suitableTimes: times}},
        {summary: t('suitable.summary', {times: describeTimes(times)})},
      );
      if (outcome.status === 'refused') setRefusal(outcome.error.message);
      else onSaved();
    });

  return (
    <>
      {rules.map((rule, index) => (
        <View
          key={index}
          role="group"
          aria-label={t('suitable.rule', {number: index + 1})}
          className="gap-3">
          {index > 0 && (
            <View className="-mb-2 flex-row items-center border-t border-line pt-1">
              <Text variant="strong" className="flex-1">
                {t('suitable.also')}
              </Text>
              <IconButton
                variant="plain"
                icon={Trash2}
                label={t('suitable.remove')}
                onPress={() => setRules(rules.filter((_, at) => at !== index))}
              />
            </View>
          )}
          <TimeRuleFields
            rule={rule}
            error={endsTooEarly(rule) ? t('suitable.endsLater') : undefined}
            onChange={changed =>
              setRules(rules.map((each, at) => (at === index ? changed : each)))
            }
          />
        </View>
      ))}
      {rules.length < MAX_RULES && (
        <Button
          variant="tinted"
          icon={Plus}
          label={t('suitable.add')}
          onPress={() => setRules([...rules, ANY_TIME])}
        />
      )}
      {refusal !== undefined && <Banner tone="danger" message={refusal} />}
      <Button
        label={t('common:save')}
        busy={busy}
        disabled={rules.some(endsTooEarly)}
        onPress={() => save(timesOf(rules))}
      />
      {!isAnyTime(saved) && (
        <Button
          variant="ghost"
          label={t('suitable.clear')}
          disabled={busy}
          onPress={() => save(ANY_TIME)}
        />
      )}
    </>
  );
}
