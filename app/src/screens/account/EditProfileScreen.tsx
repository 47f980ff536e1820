import {isNewName} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetMyProfileQuery} from '@/api';
import {Page, useConfirm} from '@/components/kit';
import {announce, useLeaveGuard, useMe, useRefusal, useWrite} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {PersonFields} from './components/PersonFields';
import {SaveBar} from '@/components/account/SaveBar';
import {usePersonForm} from './usePersonForm';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const confirm = useConfirm();
  const me = useMe();
  const isSpecialist = me.role === 'specialist';
  const profile = useGetMyProfileQuery(undefined, {
    skip: !isSpecialist,
  }).currentData;
  const write = useWrite();
  const form = usePersonForm();
  const refusal = useRefusal(form);
  const allowLeave = useLeaveGuard(form.formState.isDirty);

  async function acceptsNewCheck(name = me.displayName): Promise<boolean> {
    // A profile that could not be read may well be verified.
    const isVerified =
      isSpecialist && (profile?.status ?? 'verified') === 'verified';
    return (
      !(isVerified && isNewName(name, me.displayName)) ||
      confirm({
        title: t('practice.reverify.title'),
        message: t('practice.reverify.newName'),
        confirmLabel: t('practice.reverify.action'),
      })
    );
  }

  const save = form.handleSubmit(async body => {
    if (!(await acceptsNewCheck(body.displayName))) return;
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
