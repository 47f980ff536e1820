import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eraser from 'lucide-react-native/icons/eraser';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow, Text} from '@/components/kit';
import {useViewer} from '@/hooks/appointment/useViewer';

const EFFECTS = {
  patient: [
    ['patient.visits', CalendarX],
    ['patient.erased', Eraser],
    ['patient.reviews', Star],
    ['patient.kept', Archive],
  ],
  specialist: [
    ['specialist.visits', CalendarX],
    ['specialist.erased', Eraser],
    ['specialist.subscription', CreditCard],
    ['specialist.kept', Archive],
  ],
} as const;

export function Effects(): ReactElement {
  const {t} = useTranslation('erasure');
  const viewer = useViewer();
  return (
    <Card>
      <Text role="heading" variant="heading" className="mb-1">
        {t('heading')}
      </Text>
      {EFFECTS[viewer].map(([effect, icon]) => (
        <ListRow key={effect} icon={icon} label={t(`effects.${effect}`)} />
      ))}
    </Card>
  );
}
