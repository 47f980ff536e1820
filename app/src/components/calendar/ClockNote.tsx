import Globe from 'lucide-react-native/icons/globe';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetMyProfileQuery} from '@/api';
import {Banner} from '@/components/kit';
import {deviceTimeZone} from '@/lib/locale';

const readable = (zone: string): string => zone.replaceAll('_', ' ');

/** Says whose clock the times are on, when the device is not in the practice's zone. */
export function ClockNote({
  clock,
}: {
  clock: 'practice' | 'device';
}): ReactElement | null {
  const {t} = useTranslation('calendar');
  const practice = useGetMyProfileQuery().currentData?.timeZone;
  const device = deviceTimeZone();
  if (practice === undefined || practice === device) return null;
  return (
    <Banner
      icon={Globe}
      message={t(`clock.${clock}`, {
        practice: readable(practice),
        device: readable(device),
      })}
    />
  );
}
