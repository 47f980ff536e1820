import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Text} from '@/components/kit';
import {formatStart} from '@/domain/picker/practiceClock';
import {useAppointment} from '@/hooks';
import {PassOnButton} from './PassOnButton';

interface Props {
  visitId: string;
  onDismiss: () => void;
}

/** A practice record's new visit, with its confirmation to pass on. It follows the visit if that moves. */
export function BookedNotice({visitId, onDismiss}: Props): ReactElement | null {
  const {t} = useTranslation(['calendar', 'common']);
  const visit = useAppointment(visitId).currentData;
  if (visit?.status !== 'confirmed') return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-start rounded-2xl bg-success-soft pl-3.5">
      <View className="flex-1 items-start pt-3">
        <Text variant="detail" color="success">
          {t('booking.done', {
            name: visit.patientName,
            when: formatStart(visit.start),
          })}
        </Text>
        <View className="-ml-3 min-h-3">
          <PassOnButton variant="ghost" visit={visit} />
        </View>
      </View>
      <IconButton
        variant="plain"
        color="success"
        icon={X}
        label={t('common:dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}
