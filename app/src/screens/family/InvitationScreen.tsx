import Hourglass from 'lucide-react-native/icons/hourglass';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {call, usePreviewInvitationQuery} from '@/api';
import {isGone} from '@/api/http/replies';
import {useAddressConfirmation} from '@/components/account/useAddressConfirmation';
import {PatientChoice} from '@/components/family/PatientChoice';
import {
  ActionBar,
  Banner,
  EmptyState,
  Page,
  Section,
  Text,
} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {useOneAtATime} from '@/hooks';
import {useDependants} from '@/hooks/family/useDependants';
import type {ScreenProps} from '@/navigation/routes';

/** Where a specialist's invitation leads. It shows nothing of the record until they approve. */
export function InvitationScreen({
  route,
  navigation,
}: ScreenProps<'Invitation'>): ReactElement {
  const {t} = useTranslation('family');
  const {token} = route.params;
  const query = usePreviewInvitationQuery(token);
  const code = useAddressConfirmation();
  const hasDependants = useDependants().length > 0;
  const [patientId, setPatientId] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const [busy, start] = useOneAtATime<true>();
  const isEnded = isGone(query.error);
  const home = {label: t('invitation.home'), onPress: navigation.goBack};

  async function claim(): Promise<void> {
    if (hasDependants && !patientId) return setProblem(t('who.missing'));
    if (!(await code.confirm())) return;
    const {error} = await call('claimInvitation', {body: {token, patientId}});
    setProblem(error?.message);
    if (!error) await query.refetch();
  }

  return (
    <Page
      title={t('invitation.title')}
      onBack={navigation.goBack}
      banner={
        problem ? <Banner tone="danger" message={problem} /> : <OfflineBanner />
      }
      footer={
        query.currentData?.isClaimed === false &&
        !isEnded && (
          <ActionBar
            action={{
              label: t('invitation.accept'),
              busy,
              onPress: () => void start(true, claim),
            }}
          />
        )
      }>
      {isEnded ? (
        <EmptyState
          icon={Link2Off}
          title={t('invitation.ended')}
          message={t('invitation.endedMessage')}
          action={home}
        />
      ) : (
        <QueryState query={query}>
          {({specialistName: name, isClaimed}) =>
            isClaimed ? (
              <EmptyState
                icon={Hourglass}
                title={t('invitation.waiting', {name})}
                message={t('invitation.waitingMessage')}
                action={home}
              />
            ) : (
              <>
                <Section title={t('invitation.from', {name})}>
                  <Text>{t('invitation.message', {name})}</Text>
                </Section>
                <PatientChoice
                  value={patientId}
                  onChange={id => {
                    setPatientId(id);
                    setProblem(undefined);
                  }}
                />
              </>
            )
          }
        </QueryState>
      )}
      {code.sheet}
    </Page>
  );
}
