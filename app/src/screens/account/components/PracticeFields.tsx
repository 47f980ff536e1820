import {limits, MODES, SPECIALTIES} from '@physio/contract';
import {useMemo, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  FormMultiChipGroup,
  FormSelectField,
  FormTextField,
  Text,
} from '@/components/kit';
import {timeZoneOptions} from '../timeZones';
import type {PracticeForm} from '../usePracticeForm';
import {PositionFields} from './PositionFields';

export function PracticeFields({form}: {form: PracticeForm}): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {control} = form;
  const [modes, timeZone] = useWatch({control, name: ['modes', 'timeZone']});
  const zones = useMemo(() => timeZoneOptions(timeZone), [timeZone]);
  const inPerson = modes.includes('in_person');

  return (
    <>
      <Card className="gap-3">
        <Text role="heading" variant="strong">
          {t('practice.work')}
        </Text>
        <FormSelectField
          control={control}
          name="specialty"
          label={t('field.specialty')}
          options={SPECIALTIES.map(value => ({
            value,
            label: t(`common:specialty.${value}`),
          }))}
        />
        <FormTextField
          multiline
          counter
          control={control}
          name="bio"
          label={t('field.bio')}
          hint={t('field.bioHint')}
          maxLength={limits.bioChars}
        />
        <FormTextField
          control={control}
          name="npi"
          label={t('field.npi')}
          hint={t('field.npiHint')}
          inputMode="numeric"
        />
      </Card>
      <Card className="gap-3">
        <Text role="heading" variant="strong">
          {t('practice.place')}
        </Text>
        <FormMultiChipGroup
          control={control}
          name="modes"
          label={t('field.modes')}
          options={MODES.map(value => ({
            value,
            label: t(`common:mode.${value}`),
          }))}
        />
        <FormTextField
          control={control}
          name="address"
          label={t(inPerson ? 'field.address' : 'field.optionalAddress')}
          autoComplete="street-address"
        />
        <FormTextField
          control={control}
          name="city"
          label={t(inPerson ? 'field.city' : 'field.optionalCity')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('practice.phone')}
          hint={t('practice.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
        <FormSelectField
          searchable
          control={control}
          name="timeZone"
          label={t('field.timeZone')}
          hint={t('field.timeZoneHint')}
          options={zones}
        />
      </Card>
      <PositionFields form={form} />
    </>
  );
}
