import {zodResolver} from '@hookform/resolvers/zod';
import {makerAnswers, type AppRole} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Banner, Button, FormTextField, Text} from '@/components/kit';
import {useRefusal} from '@/hooks';
import {signInByLink} from '@/store/signInLink';
import {parseDecimal} from '../forms';
import {BirthYearField} from './BirthYearField';

interface Values {
  contactName: string;
  birthYear: string;
}

/** Tells the account's maker from a stranger whose address they typed by mistake. */
export function LinkAnswersForm({
  token,
  role,
}: {
  token: string;
  role: AppRole;
}): ReactElement {
  const {t} = useTranslation('account');
  const isPatient = role === 'patient';
  const form = useForm({
    resolver: zodResolver(
      z
        .transform((values: Values): z.input<typeof makerAnswers> => ({
          ...values,
          birthYear: isPatient
            ? (parseDecimal(values.birthYear) ?? NaN)
            : undefined,
        }))
        .pipe(makerAnswers),
    ),
    defaultValues: {contactName: '', birthYear: ''},
  });
  const refusal = useRefusal(form);
  const submit = form.handleSubmit(async answers => {
    const failure = await signInByLink({token, answers});
    if (failure) refusal.show(failure);
  });

  return (
    <>
      <Text>{t('link.whyAsk')}</Text>
      <FormTextField
        control={form.control}
        name="contactName"
        label={t(`link.contact.${role}`)}
        hint={t(`link.contactHint.${role}`)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {isPatient && <BirthYearField control={form.control} />}
      {refusal.message && <Banner tone="danger" message={refusal.message} />}
      <Button
        label={t('welcome.submit.signIn')}
        busy={form.formState.isSubmitting}
        onPress={() => void submit()}
      />
    </>
  );
}
