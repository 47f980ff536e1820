import {zodResolver} from '@hookform/resolvers/zod';
import {dependantInput, type Dependant} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import type {Outcome} from '@/api';
import {WriteSheet} from '@/components/appointment/WriteSheet';
import {FormTextField} from '@/components/kit';
import {useWrite} from '@/hooks';

interface Values {
  displayName: string;
  birthYear: string;
}

const dependantForm = z
  .transform(({displayName, birthYear}: Values) => ({
    displayName,
    birthYear: Number(birthYear.trim() || NaN),
  }))
  .pipe(dependantInput.pick({displayName: true, birthYear: true}));

interface Props {
  open: boolean;
  /** The one to correct. With none, the sheet adds someone. */
  dependant?: Dependant;
  onAdded?: (id: string) => void;
  onClose: () => void;
}

export function DependantSheet({
  dependant,
  onAdded,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation(['family', 'common']);
  const write = useWrite();
  const form = useForm({
    resolver: zodResolver(dependantForm),
    values: {
      displayName: dependant?.displayName ?? '',
      birthYear: String(dependant?.birthYear ?? ''),
    },
  });

  async function send(
    body: z.output<typeof dependantForm>,
  ): Promise<Outcome<Dependant>> {
    const note = {
      summary: t(dependant ? 'summary.update' : 'summary.add', {
        name: body.displayName,
      }),
    };
    if (dependant)
      return write('updateDependant', {params: {id: dependant.id}, body}, note);
    // The id is chosen here, so that a booking made offline can already name it.
    const id = uuid();
    const outcome = await write('addDependant', {body: {...body, id}}, note);
    if (outcome.status !== 'refused') {
      form.reset();
      onAdded?.(id);
    }
    return outcome;
  }

  return (
    <WriteSheet
      {...sheet}
      title={t(dependant ? 'form.edit' : 'form.add')}
      message={t('form.message')}
      form={form}
      submitLabel={t(dependant ? 'common:save' : 'form.submit')}
      doneMessage={t('form.saved')}
      send={send}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('form.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="birthYear"
        label={t('form.birthYear')}
        inputMode="numeric"
        autoComplete="off"
      />
    </WriteSheet>
  );
}
