import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@/components/kit';

interface Props {
  cities: readonly string[];
  onChoose: (city: string) => void;
}

export function CityChips({cities, onChoose}: Props): ReactElement {
  const {t} = useTranslation('search');
  return (
    <>
      {cities.map(city => (
        <Chip
          key={city}
          icon={MapPin}
          label={t('filters.useCity', {city})}
          onPress={() => onChoose(city)}
        />
      ))}
    </>
  );
}
