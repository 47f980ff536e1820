import type {AppRole} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Page, Text} from '@/components/kit';
import {useOutbox} from '@/hooks';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {SaveBar, type SaveBarProps} from '@/components/account/SaveBar';
import {SignOutButton} from './SignOutButton';

interface Props<Values extends FieldValues, Output> extends Omit<
  SaveBarProps<Values, Output>,
  'label'
> {
  role: AppRole;
  children: ReactNode;
}

export function OnboardingPage<Values extends FieldValues, Output>({
  role,
  children,
  ...bar
}: Props<Values, Output>): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {isDirty} = useFormState({control: bar.control});
  const waiting = useOutbox({status: 'waiting'}).length > 0;
  return (
    <Page
      title={t(`onboarding.${role}.title`)}
      actions={<SignOutButton dirty={isDirty && !waiting} />}
      banner={<OfflineBanner message={t('onboarding.offline')} />}
      footer={!waiting && <SaveBar label={t('common:continue')} {...bar} />}>
      <WaitingWrites />
      {!waiting && (
        <>
          <Card>
            <Text variant="detail">{t(`onboarding.${role}.intro`)}</Text>
          </Card>
          {children}
        </>
      )}
    </Page>
  );
}
