import {MODES} from '@physio/contract';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useGetMyProfileQuery} from '@/api';
import {ChipGroup} from '@/components/kit';

const ANY = 'any';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Keeps hours for one kind of visit. A practice with one kind is not asked. */
export function ModeField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement | null {
  const {t} = useTranslation(['calendar', 'common']);
  const {field} = useController(props);
  const modes = useGetMyProfileQuery().currentData?.modes ?? [];
  if (modes.length < MODES.length && !field.value) return null;
  return (
    <ChipGroup
      hideLabel
      label={t('hours.mode')}
      options={[
        {value: ANY, label: t('hours.anyMode')},
        ...MODES.map(value => ({value, label: t(`common:mode.${value}`)})),
      ]}
      value={field.value ?? ANY}
      onChange={value => field.onChange(value === ANY ? null : value)}
    />
  );
}
