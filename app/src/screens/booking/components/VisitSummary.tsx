import {MINUTE_MS} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Text} from '@/components/kit';
import {formatSpan} from '@/domain/appointment/formatSpan';
import {practiceTimeNote} from '@/domain/picker/practiceClock';
import {describeService} from '@/domain/specialist/describeService';

interface Props {
  serviceName: string;
  specialistName: string;
  terms: Parameters<typeof describeService>[0];
  address: string | null;
  /** Missing until a time is chosen. */
  start?: string;
  practiceOffsetMin?: number;
  /** A button beside the facts. */
  children?: ReactNode;
}

export function VisitSummary({
  serviceName,
  specialistName,
  terms,
  address,
  start,
  practiceOffsetMin,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('booking');
  const details = [
    start && practiceTimeNote(start, practiceOffsetMin),
    describeService(terms),
    terms.mode === 'in_person' && address,
  ].filter(Boolean);
  return (
    <Card className="gap-0.5">
      <Text variant="strong">
        {t('summary.title', {service: serviceName, name: specialistName})}
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-48 flex-1">
          {start !== undefined && (
            <Text>
              {formatSpan(
                start,
                Date.parse(start) + terms.durationMin * MINUTE_MS,
              )}
            </Text>
          )}
          {details.map((detail, index) => (
            <Text key={index} variant="detail">
              {detail}
            </Text>
          ))}
        </View>
        {children}
      </View>
    </Card>
  );
}
