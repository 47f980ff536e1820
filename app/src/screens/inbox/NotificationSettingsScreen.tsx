import {WORKOUT_REMINDER_HOUR} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Page, showToast, SwitchRow} from '@/components/kit';
import {useMe, useWrite} from '@/hooks';
import {formatClock} from '@/i18n/format';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {AccessPrompt} from './components/AccessPrompt';
import {NotificationsOffHint} from '@/components/inbox/NotificationsOffHint';
import {useToggles} from '@/hooks/inbox/useToggles';
import type {Toggles} from '@/domain/inbox/wantedReminders';

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactElement {
  const {t} = useTranslation(['inbox', 'sync']);
  const {role, email} = useMe();
  const query = useToggles();
  const write = useWrite();

  async function set(name: keyof Toggles, value: boolean): Promise<void> {
    const label = t(`settings.${name}.label`);
    const note = {summary: t(value ? 'settings.on' : 'settings.off', {label})};
    const outcome = await (name === 'pushEnabled'
      ? write('updateMe', {body: {pushEnabled: value}}, note)
      : write('updateNotificationSettings', {body: {[name]: value}}, note));
    if (outcome.status === 'queued') showToast(t('sync:queued'), 'info');
    if (outcome.status === 'refused')
      showToast(outcome.error.message, 'danger');
  }

  const row = (name: keyof Toggles, toggles: Toggles): ReactElement => (
    <SwitchRow
      label={t(`settings.${name}.label`)}
      detail={t(`settings.${name}.detail`, {
        email,
        time: formatClock(`${WORKOUT_REMINDER_HOUR}:00`),
      })}
      value={toggles[name]}
      onChange={value => void set(name, value)}
    />
  );

  return (
    <Page
      title={t('settings.title')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}>
      <NotificationsOffHint />
      <QueryState query={query}>
        {toggles => (
          <>
            {toggles.pushEnabled && <AccessPrompt />}
            <Card padding="rows">
              {row('visitReminders', toggles)}
              {role === 'patient' && (
                <>
                  <Divider />
                  {row('workoutReminders', toggles)}
                </>
              )}
            </Card>
            <Card padding="rows">
              {row('pushEnabled', toggles)}
              {toggles.sendsMail && (
                <>
                  <Divider />
                  {row('email', toggles)}
                </>
              )}
            </Card>
          </>
        )}
      </QueryState>
    </Page>
  );
}
