import {AUDIENCES, limits, MODES, type Mode} from '@physio/contract';
import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  FormChipGroup,
  FormSelectField,
  FormTextField,
} from '@/components/kit';
import {currencyOptions} from '@/i18n/currencies';
import {formatPrice} from '@/i18n/format';
import {parsePrice} from '@/i18n/parsePrice';
import type {ServiceValues} from '../serviceForm';

interface Props<Output> {
  control: Control<ServiceValues, unknown, Output>;
  /** Those of the specialist's profile. */
  modes: readonly Mode[];
}

export function ServiceFields<Output>({
  control,
  modes,
}: Props<Output>): ReactElement {
  const {t} = useTranslation(['services', 'common']);
  const [price, currency] = useWatch({control, name: ['price', 'currency']});
  const parsed = parsePrice(price, currency);
  // Saying the price back shows at once how the typed text was read.
  const priceHint =
    parsed.ok && parsed.minor > 0
      ? t('form.priceRead', {price: formatPrice(parsed.minor, currency)})
      : t('form.priceHint');

  return (
    <Card className="gap-3">
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.nameExample')}
      />
      <FormChipGroup
        control={control}
        name="mode"
        label={t('form.mode')}
        hint={modes.length < MODES.length ? t('form.modeHint') : undefined}
        options={modes.map(value => ({
          value,
          label: t(`common:mode.${value}`),
        }))}
      />
      <FormChipGroup
        control={control}
        name="audience"
        label={t('audience.label')}
        hint={t('audience.hint')}
        options={AUDIENCES.map(value => ({
          value,
          label: t(`audience.${value}`),
        }))}
      />
      <FormTextField
        control={control}
        name="durationMin"
        inputMode="numeric"
        label={t('form.duration')}
        hint={t('form.durationHint', {
          min: limits.minDurationMin,
          max: limits.maxDurationMin,
        })}
      />
      <FormTextField
        control={control}
        name="price"
        inputMode="decimal"
        label={t('form.price')}
        hint={priceHint}
      />
      <FormSelectField
        searchable
        control={control}
        name="currency"
        label={t('form.currency')}
        options={currencyOptions(currency)}
      />
    </Card>
  );
}
