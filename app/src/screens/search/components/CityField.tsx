import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormTextField} from '@/components/kit';
import {useSettled} from '@/hooks/useSettled';
import type {FilterValues} from '../filterForm';
import type {Filters} from '../filters';
import {useCities} from '../useCities';
import {CityChips} from './CityChips';

const SUGGESTIONS = 3;

interface Props {
  control: Control<FilterValues, unknown, Filters>;
  homeCity: string | undefined;
  onSubmit: () => void;
}

/** Suggests the cities that have specialists: while it is empty, the patient's own or else the largest. */
export function CityField({control, homeCity, onSubmit}: Props): ReactElement {
  const {t} = useTranslation('search');
  const {field} = useController({control, name: 'city'});
  const typed = field.value.trim();
  const cities = useCities(useSettled(typed)).map(city => city.name);
  const suggested =
    typed === '' && homeCity
      ? [homeCity]
      : cities.filter(city => city !== typed).slice(0, SUGGESTIONS);
  return (
    <>
      <FormTextField
        control={control}
        name="city"
        label={t('filters.city')}
        placeholder={t('filters.anyCity')}
        icon={MapPin}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={onSubmit}
      />
      {suggested.length > 0 && (
        <View className="-mt-1 flex-row flex-wrap gap-2">
          <CityChips cities={suggested} onChoose={field.onChange} />
        </View>
      )}
    </>
  );
}
