import {AUTO_ACCEPTS, type BookingSettings} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetMyProfileQuery} from '@/api';
import {ChipGroup, Section, SwitchRow} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {announce, useOutbox, useWrite} from '@/hooks';

export function BookingSettingsCard(): ReactElement {
  const {t} = useTranslation('calendar');
  const profile = useGetMyProfileQuery();
  const write = useWrite();
  const [sending, setSending] = useState<Partial<BookingSettings>>();
  const unsent = useOutbox({
    names: ['updateBookingSettings'],
    status: 'waiting',
  });

  async function save(body: Partial<BookingSettings>): Promise<void> {
    setSending(body);
    announce(
      await write(
        'updateBookingSettings',
        {body},
        {summary: t('settings.summary')},
      ),
      {done: t('affected.saved')},
    );
    setSending(undefined);
  }

  return (
    <Section title={t('settings.title')}>
      <QueryState query={profile}>
        {saved => {
          const {autoAccept, marksBestTimes}: BookingSettings = Object.assign(
            {},
            saved,
            ...unsent.map(item => item.request.body),
            sending,
          );
          return (
            <>
              <ChipGroup
                label={t('settings.autoAccept.label')}
                hint={t('settings.autoAccept.hint')}
                options={AUTO_ACCEPTS.map(value => ({
                  value,
                  label: t(`settings.autoAccept.${value}`),
                }))}
                value={autoAccept}
                onChange={value => void save({autoAccept: value})}
              />
              <SwitchRow
                label={t('settings.best.label')}
                detail={t('settings.best.detail')}
                value={marksBestTimes}
                onChange={value => void save({marksBestTimes: value})}
              />
            </>
          );
        }}
      </QueryState>
    </Section>
  );
}
