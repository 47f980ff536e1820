import {zodResolver} from '@hookform/resolvers/zod';
import {
  newcomer,
  type AppRole,
  type LinkPreview,
  type LinkSignIn,
} from '@physio/contract';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {Banner, Button, Card, Text} from '@/components/kit';
import {useRefusal} from '@/hooks';
import {passToPhoneApp} from '@/lib/signInLink';
import {drafts} from '@/store/drafts';
import {leaveLink, signInByLink} from '@/store/signInLink';
import {NewcomerFields} from './NewcomerFields';
import {SignOutWarning} from './SignOutWarning';

interface Values {
  role: AppRole | null;
  displayName: string;
}

/** Only its button spends the link, so a scanner that runs scripts cannot. */
export function LinkForm({
  token,
  email,
  isNew,
}: LinkPreview & {token: string}): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const form = useForm<Values, unknown, Omit<LinkSignIn, 'token'>>({
    resolver: zodResolver(
      z
        .transform((values: Values): unknown => values)
        .pipe(isNew ? newcomer : z.object({})),
    ),
    // Someone who came by a booking link is a patient.
    defaultValues: {
      role: drafts.get().visited ? 'patient' : null,
      displayName: '',
    },
  });
  const refusal = useRefusal(form);
  const submit = form.handleSubmit(async details => {
    const failure = await signInByLink({...details, token});
    if (failure) refusal.show(failure);
  });

  return (
    <Card padding="none" className="gap-3 p-4">
      <View className="gap-0.5">
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          className="text-center">
          {t(isNew ? 'link.newTitle' : 'link.title')}
        </Text>
        <Text color="muted" className="text-center">
          {email}
        </Text>
      </View>
      {passToPhoneApp && (
        <>
          <Button
            variant="tinted"
            icon={Smartphone}
            label={t('link.phoneApp')}
            onPress={() => passToPhoneApp?.(token)}
          />
          <Text variant="detail" className="text-center">
            {t('link.orBrowser')}
          </Text>
        </>
      )}
      {isNew && (
        <NewcomerFields
          control={form.control}
          onNameDone={() => void submit()}
        />
      )}
      <SignOutWarning entering={email} />
      {refusal.message && <Banner tone="danger" message={refusal.message} />}
      <Button
        label={t(`welcome.submit.${isNew ? 'signUp' : 'signIn'}`)}
        busy={form.formState.isSubmitting}
        onPress={() => void submit()}
      />
      <Button variant="ghost" label={t('common:cancel')} onPress={leaveLink} />
    </Card>
  );
}
