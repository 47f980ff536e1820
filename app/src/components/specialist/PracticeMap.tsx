import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetSpecialistQuery} from '@/api';
import {PlaceMap} from '@/lib/map';
import {useTheme} from '@/themes';

interface Props {
  specialistId: string;
}

/** Goes under the address, which stands alone wherever no map can be drawn. */
export function PracticeMap({specialistId}: Props): ReactElement | null {
  const {t} = useTranslation('search');
  const {scheme, colors} = useTheme();
  const practice = useGetSpecialistQuery(specialistId, {
    skip: !PlaceMap,
  }).currentData;
  if (!PlaceMap || !practice) return null;
  const {lat, lng} = practice;
  if (lat === null || lng === null) return null;
  return (
    <PlaceMap
      lat={lat}
      lng={lng}
      label={t('specialist.map')}
      dark={scheme === 'dark'}
      pinColor={colors.primary}
      rimColor={colors.onFill}
    />
  );
}
