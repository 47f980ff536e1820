import {zodResolver} from '@hookform/resolvers/zod';
import {busyCalendarInput} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {call} from '@/api';
import {
  Banner,
  Button,
  ChipGroup,
  FormTextField,
  Sheet,
  showToast,
} from '@/components/kit';
import {useConfirmDiscard, useRefusal} from '@/hooks';
import {refetch} from '@/store/cache';

const PROVIDERS = ['google', 'outlook', 'icloud', 'nextcloud'] as const;

interface Props {
  open: boolean;
  onClose: () => void;
}

/** The address is a secret that the device must not store, so this write is not queued. */
export function AddCalendarSheet({open, onClose}: Props): ReactElement {
  const {t} = useTranslation('calendars');
  const [provider, setProvider] =
    useState<(typeof PROVIDERS)[number]>('google');
  const form = useForm({
    resolver: zodResolver(busyCalendarInput),
    defaultValues: {url: '', name: ''},
  });
  const {isDirty, isSubmitting} = form.formState;
  const refusal = useRefusal(form);
  const confirmDiscard = useConfirmDiscard();

  function finish(): void {
    onClose();
    form.reset();
  }

  const submit = form.handleSubmit(async body => {
    const {error} = await call('addBusyCalendar', {body});
    if (error) return refusal.show(error);
    refetch(['Calendars']);
    showToast(t('add.added'));
    finish();
  });

  async function close(): Promise<void> {
    if (!isSubmitting && (!isDirty || (await confirmDiscard()))) finish();
  }

  return (
    <Sheet open={open} title={t('busy.add')} onClose={() => void close()}>
      <ChipGroup
        label={t('add.provider')}
        hint={t(`add.providers.${provider}.steps`)}
        options={PROVIDERS.map(value => ({
          value,
          label: t(`add.providers.${value}.name`),
        }))}
        value={provider}
        onChange={setProvider}
      />
      <FormTextField
        control={form.control}
        name="url"
        label={t('add.address')}
        hint={t('add.addressHint')}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('add.name')}
        placeholder={t('add.nameExample')}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {refusal.message && <Banner tone="danger" message={refusal.message} />}
      <Button
        label={t(isSubmitting ? 'add.reading' : 'add.submit')}
        busy={isSubmitting || !open}
        onPress={() => void submit()}
      />
    </Sheet>
  );
}
