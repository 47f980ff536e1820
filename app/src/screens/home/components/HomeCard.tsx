import type {Appointment} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Text} from '@/components/kit';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  visit: Appointment;
  label: string;
  title: string;
  lines: (string | undefined)[];
  badge?: ReactNode;
  /** Stands above the buttons. */
  picture?: ReactNode;
  /** Stands before the Details button. */
  lead?: ReactNode;
  /** Stands after it. */
  children?: ReactNode;
}

/** The shape that all of Home's cards about a visit share. */
export function HomeCard({
  visit,
  label,
  title,
  lines,
  badge,
  picture,
  lead,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <Card role="group" aria-label={label} className="gap-3">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {badge}
        </View>
        <Text variant="heading">{title}</Text>
        {lines.filter(Boolean).map(line => (
          <Text key={line} variant="detail">
            {line}
          </Text>
        ))}
      </View>
      {picture}
      <View className="flex-row flex-wrap items-center gap-2">
        {lead}
        <Button
          variant="tinted"
          label={t('details')}
          onPress={() =>
            navigation.navigate('Appointment', {appointmentId: visit.id})
          }
        />
        {children}
      </View>
    </Card>
  );
}
