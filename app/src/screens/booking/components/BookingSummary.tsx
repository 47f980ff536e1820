import {MINUTE_MS} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Text} from '@/components/kit';
import {formatSpan} from '@/domain/appointment/formatSpan';
import {practiceTimeNote} from '@/domain/picker/practiceClock';
import {describeService} from '@/domain/specialist/describeService';
import {formatDate, joinParts} from '@/i18n/format';

interface Props {
  serviceName: string;
  specialistName: string;
  terms: Parameters<typeof describeService>[0];
  address: string | null;
  /** Empty until a time is chosen. */
  starts: string[];
  practiceOffsetMin?: number;
  /** Names a dependant, where nothing else on the screen does. */
  patientNote?: string;
  /** A button beside the facts. */
  children?: ReactNode;
}

export function BookingSummary({
  serviceName,
  specialistName,
  terms,
  address,
  starts,
  practiceOffsetMin,
  patientNote,
  children,
}: Props): ReactElement {
  const {t} = useTranslation(['booking', 'course']);
  const [start, ...later] = starts;
  const last = later.at(-1);
  const details = [
    last && t('summary.more', {count: later.length, date: formatDate(last)}),
    start && practiceTimeNote(start, practiceOffsetMin),
    last && terms.priceMinor > 0
      ? t('course:plan.each', {terms: describeService(terms)})
      : describeService(terms),
    terms.mode === 'in_person' && address,
  ].filter(Boolean);
  return (
    <Card className="gap-0.5">
      <Text variant="strong">
        {joinParts(
          t('summary.title', {service: serviceName, name: specialistName}),
          patientNote,
        )}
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
