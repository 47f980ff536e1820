import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListTimeOffQuery} from '@/api';
import {Button, Section, ShortList} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';
import {TimeOffRow} from './TimeOffRow';
import {TimeOffSheet} from './TimeOffSheet';

export function TimeOffCard({today}: {today: string}): ReactElement {
  const {t} = useTranslation('calendar');
  const query = useListTimeOffQuery();
  const sheet = useSheetFor<string>();
  return (
    <Section title={t('timeOff.title')} note={t('timeOff.about')}>
      <QueryState query={query}>
        {entries => (
          <ShortList
            title={t('timeOff.title')}
            rows={{data: entries}}
            renderRow={entry => <TimeOffRow key={entry.id} timeOff={entry} />}
          />
        )}
      </QueryState>
      <Button
        variant="tinted"
        icon={Plus}
        label={t('timeOff.add')}
        onPress={() => sheet.show(today)}
      />
      {sheet.props && <TimeOffSheet key={sheet.key} {...sheet.props} />}
    </Section>
  );
}
