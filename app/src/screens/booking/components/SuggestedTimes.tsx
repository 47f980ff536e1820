import type {Rebooking} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ChoiceRow, Section, Text} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {formatStart, practiceTimeNote} from '@/domain/picker/practiceClock';
import type {QueryResult} from '@/hooks';
import {useUnsuitedNote} from '@/hooks/picker/useUnsuitedNote';
import {joinParts} from '@/i18n/format';

interface Props {
  rebooking: QueryResult<Rebooking>;
  chosen: string | undefined;
  onChoose: (start: string) => void;
  onSeeAll: () => void;
}

export function SuggestedTimes({
  rebooking,
  chosen,
  onChoose,
  onSeeAll,
}: Props): ReactElement {
  const {t} = useTranslation('booking');
  const unsuitedNote = useUnsuitedNote();
  return (
    <Section title={t('again.title')}>
      <QueryState query={rebooking}>
        {({suggestions}) =>
          suggestions.length === 0 ? (
            <Text variant="detail">{t('again.none')}</Text>
          ) : (
            <View
              role="radiogroup"
              aria-label={t('again.title')}
              className="gap-2">
              {suggestions.map(({start, usual, practiceOffsetMin}) => (
                <ChoiceRow
                  key={start}
                  label={formatStart(start)}
                  detail={
                    joinParts(
                      practiceTimeNote(start, practiceOffsetMin),
                      unsuitedNote(start),
                    ) || undefined
                  }
                  aside={usual ? t('again.usual') : undefined}
                  selected={start === chosen}
                  onPress={() => onChoose(start)}
                />
              ))}
            </View>
          )
        }
      </QueryState>
      <Button
        variant="ghost"
        className="-my-1.5"
        label={t('again.seeAll')}
        onPress={onSeeAll}
      />
    </Section>
  );
}
