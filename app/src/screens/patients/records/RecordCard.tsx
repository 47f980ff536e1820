import type {Reply} from '@physio/client';
import type {LinkedPatient, PatientDetail} from '@physio/contract';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {call} from '@/api';
import {
  Banner,
  ListRow,
  Section,
  showToast,
  useConfirm,
} from '@/components/kit';
import {announce, useOneAtATime, useWrite} from '@/hooks';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';
import {formatDate} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';
import {refetch} from '@/store/cache';
import {InvitationSheet} from './InvitationSheet';
import {MergeSheet} from './MergeSheet';
import {RecordSheet} from './RecordSheet';
import {useEndInvitation} from './useEndInvitation';

interface Props {
  record: LinkedPatient & Partial<PatientDetail>;
}

/** What can be done with a practice record. */
export function RecordCard({record}: Props): ReactElement {
  const {t} = useTranslation('patients');
  const navigation = useAppNavigation();
  const write = useWrite();
  const confirm = useConfirm();
  const [running, start] = useOneAtATime<'invite' | 'withdraw' | 'erase'>();
  const editing = useSheetFor<LinkedPatient>();
  const merging = useSheetFor<LinkedPatient>();
  const inviting = useSheetFor<Reply<'inviteRecord'>>();
  const endInvitation = useEndInvitation(record);
  const {id, displayName: name, invitation} = record;

  // Never queued: the link exists only in the server's answer.
  async function invite(): Promise<void> {
    const question = {
      title: t('invitation.replaceTitle'),
      message: t('invitation.replaceMessage'),
      confirmLabel: t('invitation.replace'),
    };
    if (invitation && !(await confirm(question))) return;
    const {data, error} = await call('inviteRecord', {params: {id}});
    if (error) return showToast(error.message, 'danger');
    refetch(['Patients']);
    inviting.show(data);
  }

  async function erase(): Promise<void> {
    const confirmed = await confirm({
      title: t('erase.title', {name}),
      message: t('erase.message'),
      confirmLabel: t('erase.confirm'),
      danger: true,
    });
    if (!confirmed) return;
    const outcome = await write(
      'eraseRecord',
      {params: {id}},
      {summary: t('erase.summary', {name})},
    );
    if (announce(outcome, {done: t('erase.done')}) && navigation.isFocused())
      navigation.goBack();
  }

  return (
    <Section title={t('record.title')} note={t('record.about')}>
      {invitation && !invitation.claimant && (
        <Banner
          message={t('invitation.open', {
            date: formatDate(invitation.expiresAt),
          })}
          action={{
            label: t('invitation.withdraw'),
            busy: running === 'withdraw',
            onPress: () => void start('withdraw', endInvitation),
          }}
        />
      )}
      <View className="-my-2">
        {!invitation?.claimant && (
          <ListRow
            icon={Send}
            label={t(invitation ? 'invitation.again' : 'invitation.action')}
            onPress={() => void start('invite', invite)}
          />
        )}
        <ListRow
          icon={Pencil}
          label={t('record.edit')}
          onPress={() => editing.show(record)}
        />
        <ListRow
          icon={Merge}
          label={t('merge.action')}
          onPress={() => merging.show(record)}
        />
        <ListRow
          danger
          icon={Trash}
          label={t('erase.action')}
          onPress={() => void start('erase', erase)}
        />
      </View>
      {editing.props && (
        <RecordSheet key={`edit-${editing.key}`} {...editing.props} />
      )}
      {merging.props && (
        <MergeSheet key={`merge-${merging.key}`} {...merging.props} />
      )}
      {inviting.props && (
        <InvitationSheet
          name={name}
          {...inviting.props}
          isAnswered={Boolean(invitation?.claimant)}
        />
      )}
    </Section>
  );
}
