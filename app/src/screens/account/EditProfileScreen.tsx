import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/kit';
import {announce, useLeaveGuard, useRefusal, useWrite} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {PersonFields} from './components/PersonFields';
import {SaveBar} from '@/components/account/SaveBar';
import {usePersonForm} from './usePersonForm';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const write = useWrite();
  const form = usePersonForm();
  const refusal = useRefusal(form);
  const allowLeave = useLeaveGuard(form.formState.isDirty);

  const save = form.handleSubmit(async body => {
    const summary = t('summary.details');
    const outcome = await write('updateMe', {body}, {summary});
    if (!announce(outcome, {done: t('saved'), onRefusal: refusal.show})) return;
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Page
      title={t('settings.details')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
      footer={
        <SaveBar
          control={form.control}
          label={t('common:save')}
          refusal={refusal.message}
          onSave={save}
        />
      }>
      <PersonFields form={form} />
    </Page>
  );
}
