import {calendarLimits} from '@physio/contract';
import Plus from 'lucide-react-native/icons/plus';
import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListBusyCalendarsQuery} from '@/api';
import {Button, Divider, Section, Text} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {useOffline} from '@/hooks';
import {AddCalendarSheet} from './AddCalendarSheet';
import {BusyCalendarRow} from './BusyCalendarRow';

export function BusyCalendars(): ReactElement {
  const {t} = useTranslation('calendars');
  const query = useListBusyCalendarsQuery();
  const offline = useOffline();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <QueryState query={query}>
        {({items}) => (
          <Section
            title={t('busy.title')}
            note={t('busy.about', {minutes: calendarLimits.refreshMin})}>
            {items.map(calendar => (
              <Fragment key={calendar.id}>
                <Divider />
                <BusyCalendarRow calendar={calendar} />
              </Fragment>
            ))}
            {items.length > 0 && <Divider />}
            {items.length < calendarLimits.busyCalendars ? (
              <Button
                variant={items.length === 0 ? 'filled' : 'tinted'}
                icon={Plus}
                label={t('busy.add')}
                disabled={offline}
                onPress={() => setAdding(true)}
              />
            ) : (
              <Text variant="detail">
                {t('busy.full', {count: calendarLimits.busyCalendars})}
              </Text>
            )}
          </Section>
        )}
      </QueryState>
      <AddCalendarSheet open={adding} onClose={() => setAdding(false)} />
    </>
  );
}
