import type {LinkedPatient, PatientDetail} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Section, Text} from '@/components/kit';
import {useOneAtATime} from '@/hooks';
import {joinParts} from '@/i18n/format';
import {useEndInvitation} from './useEndInvitation';
import {useMerge} from './useMerge';

interface Props {
  record: LinkedPatient;
  claimant: NonNullable<NonNullable<PatientDetail['invitation']>['claimant']>;
}

/** Who has answered a record's invitation. They see nothing of it until the specialist approves. */
export function ClaimCard({record, claimant}: Props): ReactElement {
  const {t} = useTranslation('patients');
  const {merge, refusal} = useMerge(record);
  const endInvitation = useEndInvitation(record);
  const [running, start] = useOneAtATime<'approve' | 'refuse'>();
  const {displayName: name, accountName: account, birthYear, email} = claimant;

  const approve = (): Promise<boolean> =>
    merge(claimant, {
      title: t('invitation.claim.question', {name}),
      message: t('invitation.claim.message', {
        record: record.displayName,
        name,
        email,
      }),
      confirmLabel: t('invitation.claim.approve'),
    });

  return (
    <Section
      title={t('invitation.claim.title')}
      note={t('invitation.claim.effect')}>
      <Card surface="tint">
        <Text>
          {t(
            name === account
              ? 'invitation.claim.self'
              : 'invitation.claim.other',
            {name, account},
          )}
        </Text>
        <Text variant="detail">
          {joinParts(email, birthYear !== null && t('born', {birthYear}))}
        </Text>
      </Card>
      {refusal}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="neutral"
          className="grow"
          label={t('invitation.claim.refuse')}
          busy={running === 'refuse'}
          onPress={() => void start('refuse', endInvitation)}
        />
        <Button
          className="grow"
          label={t('invitation.claim.approve')}
          busy={running === 'approve'}
          onPress={() => void start('approve', approve)}
        />
      </View>
    </Section>
  );
}
