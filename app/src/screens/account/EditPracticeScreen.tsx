import type {ProfileInput} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetMyProfileQuery} from '@/api';
import {SaveBar} from '@/components/account/SaveBar';
import {useDiaryEdit} from '@/components/calendar/useDiaryEdit';
import {Page, useConfirm} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {useLeaveGuard, useOutbox, useRefusal} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {PhotoField} from './components/PhotoField';
import {PracticeFields} from './components/PracticeFields';
import {useAddressQuestion} from './components/useAddressQuestion';
import {usePracticeForm} from './usePracticeForm';
import {useSavePractice} from './useSavePractice';

export function EditPracticeScreen({
  navigation,
}: ScreenProps<'EditPractice'>): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const confirm = useConfirm();
  const editor = useDiaryEdit();
  const addressQuestion = useAddressQuestion();
  const query = useGetMyProfileQuery();
  const profile = query.currentData;
  const form = usePracticeForm(profile);
  const savePractice = useSavePractice(form);
  // A save with no photo would overtake this one, and then be undone by it.
  const uploading = useOutbox({
    names: ['putMyProfile'],
    status: 'waiting',
  }).some(item => item.files?.length);
  const refusal = useRefusal(form);
  const allowLeave = useLeaveGuard(form.formState.isDirty);

  async function acceptsNewCheck(input: ProfileInput): Promise<boolean> {
    const losesVerification =
      profile?.status === 'verified' &&
      (input.specialty !== profile.specialty || input.npi !== profile.npi);
    return (
      !losesVerification ||
      confirm({
        title: t('practice.reverify.title'),
        message: t('practice.reverify.message'),
        confirmLabel: t('practice.reverify.action'),
      })
    );
  }

  const save = form.handleSubmit(async input => {
    if (!(await acceptsNewCheck(input))) return;
    const hasMoved = Boolean(
      profile?.address && input.address && input.address !== profile.address,
    );
    const visits = hasMoved ? await addressQuestion.ask() : 'follow';
    if (!visits) return;
    const visitsKeepAddress = visits === 'keep';
    // A new zone moves the working hours, which may leave visits outside them.
    const accepted = await editor.save(
      edit => savePractice({...input, visitsKeepAddress, ...edit}),
      {done: t('saved'), onRefusal: refusal.show},
    );
    if (!accepted) return;
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Page
      title={t('settings.practice')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
      footer={
        profile &&
        !uploading && (
          <SaveBar
            control={form.control}
            label={t('common:save')}
            refusal={refusal.message}
            onSave={save}
          />
        )
      }>
      {uploading ? (
        <WaitingWrites names={['putMyProfile']} />
      ) : (
        <QueryState query={query}>
          {({photoUrl}) => (
            <>
              <PhotoField form={form} photoUrl={photoUrl} />
              <PracticeFields form={form} />
            </>
          )}
        </QueryState>
      )}
      {addressQuestion.sheet}
      {editor.sheet}
    </Page>
  );
}
