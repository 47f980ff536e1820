import {zodResolver} from '@hookform/resolvers/zod';
import {MODES, SPECIALTIES} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Button,
  FormChipGroup,
  FormSelectField,
  FormTextField,
  Sheet,
} from '@/components/kit';
import {currencyOptions} from '@/i18n/currencies';
import {formatDistance} from '@/i18n/format';
import {deviceUsesMetricSystem} from '@/lib/locale';
import {ANY, filterForm, toFilterValues} from '../filterForm';
import {formatStars, type Filters} from '../filters';
import {CityField} from './CityField';

const METRIC_RADII_KM = [2, 5, 10, 25];
// 1, 3, 10 and 25 miles.
const MILE_RADII_KM = [1.6, 4.8, 16.1, 40.2];
const RATINGS = [3, 4, 4.5];

interface Props {
  open: boolean;
  filters: Filters;
  /** For a price limit, until the patient chooses another. */
  currency: string;
  homeCity: string | undefined;
  /** Why distance cannot be used. */
  locationNotice: string | null;
  onApply: (filters: Filters) => Promise<void>;
  onClose: () => void;
}

/** What was typed and not applied is still there when the sheet opens again. */
export function FilterSheet({
  open,
  filters,
  currency,
  homeCity,
  locationNotice,
  onApply,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const {control, handleSubmit, reset, formState} = useForm({
    resolver: zodResolver(filterForm),
    values: toFilterValues(filters, currency),
  });
  const submit = (): void => void handleSubmit(onApply)();
  const radii = deviceUsesMetricSystem() ? METRIC_RADII_KM : MILE_RADII_KM;
  const anyNumber = {value: 0, label: t('filters.any')};

  return (
    <Sheet tall open={open} title={t('filters.title')} onClose={onClose}>
      {locationNotice !== null && <Banner message={locationNotice} />}
      <FormSelectField
        control={control}
        name="specialty"
        label={t('filters.specialty')}
        options={[
          {value: ANY, label: t('filters.anySpecialty')},
          ...SPECIALTIES.map(value => ({
            value,
            label: t(`common:specialty.${value}`),
          })),
        ]}
      />
      <FormChipGroup
        control={control}
        name="mode"
        label={t('filters.mode')}
        options={[
          {value: ANY, label: t('filters.any')},
          ...MODES.map(value => ({value, label: t(`common:mode.${value}`)})),
        ]}
      />
      <CityField control={control} homeCity={homeCity} onSubmit={submit} />
      <FormChipGroup
        control={control}
        name="radiusKm"
        label={t('filters.distance')}
        options={[
          anyNumber,
          ...radii.map(value => ({value, label: formatDistance(value)})),
        ]}
      />
      <View className="flex-row flex-wrap gap-2">
        <FormTextField
          control={control}
          name="maxPrice"
          className="min-w-36 flex-[2]"
          label={t('filters.maxPrice')}
          placeholder={t('filters.anyPrice')}
          inputMode="decimal"
          onSubmitEditing={submit}
        />
        <FormSelectField
          searchable
          control={control}
          name="currency"
          className="min-w-28 flex-1"
          label={t('filters.currency')}
          options={currencyOptions(currency)}
        />
      </View>
      <FormChipGroup
        control={control}
        name="minRating"
        label={t('filters.rating')}
        options={[
          anyNumber,
          ...RATINGS.map(value => ({
            value,
            label: t('filters.stars', {stars: formatStars(value)}),
            'aria-label': t('filters.rated', {stars: formatStars(value)}),
          })),
        ]}
      />
      <Button
        className="mt-1"
        label={t('filters.apply')}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      <Button
        variant="ghost"
        label={t('filters.clear')}
        onPress={() => {
          reset(toFilterValues({}, currency));
          void onApply({});
        }}
      />
    </Sheet>
  );
}
